import { fireEvent, render, screen } from '@testing-library/react-native';

import { AssigneePicker } from './AssigneePicker';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { LinkRow } from './LinkRow';
import { Notice } from './Notice';
import { StackScreen } from './StackScreen';
import { TabBar, TAB_ROLE } from './TabBar';
import { ToggleRow } from './ToggleRow';

describe('Button', () => {
  test.each([
    { state: 'enabled', props: {}, expectedCallCount: 1 },
    { state: 'disabled', props: { isDisabled: true }, expectedCallCount: 0 },
    { state: 'loading', props: { isLoading: true }, expectedCallCount: 0 },
  ])('calls onPress $expectedCallCount times while $state', ({ props, expectedCallCount }) => {
    const onPress = jest.fn();
    render(<Button label="Save" onPress={onPress} {...props} />);
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
  });

  test('reports the busy state while loading', () => {
    render(<Button label="Save" onPress={jest.fn()} isLoading />);
    expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
  });
});

test('IconButton extends its 44 px shape to a 48 px touch target', () => {
  render(<IconButton icon="add" accessibilityLabel="Add" onPress={jest.fn()} />);
  expect(screen.getByRole('button', { name: 'Add' })).toHaveProp('hitSlop', 2);
});

describe('AssigneePicker', () => {
  test.each([
    ['Sam', ['Me', 'Sam', 'Either']],
    [null, ['Me', 'Either']],
  ])('with partnerName %s offers %j', (partnerName, expectedLabels) => {
    render(<AssigneePicker value="me" partnerName={partnerName} onChange={jest.fn()} />);
    const labels = screen.getAllByRole('radio').map((radio) => radio.props.accessibilityLabel);
    expect(labels).toEqual(expectedLabels);
  });

  test('checks only the current assignee', () => {
    render(<AssigneePicker value="either" partnerName="Sam" onChange={jest.fn()} />);
    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Either');
  });

  test('reports the role of the pressed option', () => {
    const onChange = jest.fn();
    render(<AssigneePicker value="either" partnerName="Sam" onChange={onChange} />);
    fireEvent.press(screen.getByRole('radio', { name: 'Sam' }));
    expect(onChange).toHaveBeenCalledWith('partner');
  });
});

test.each([true, false])('ToggleRow inverts isOn %s on a press', (isOn) => {
  const onChange = jest.fn();
  render(<ToggleRow label="Notify me" isOn={isOn} onChange={onChange} />);
  fireEvent.press(screen.getByRole('switch', { name: 'Notify me', checked: isOn }));
  expect(onChange).toHaveBeenCalledWith(!isOn);
});

test('LinkRow includes its value in its accessible name', () => {
  render(<LinkRow label="Account" value="Not saved" onPress={jest.fn()} />);
  expect(screen.getByRole('button')).toHaveAccessibleName('Account, Not saved');
});

describe('Notice', () => {
  test('is one button when it has an action', () => {
    const onPress = jest.fn();
    render(
      <Notice message="Notifications are off" actionLabel="Open settings" onPress={onPress} />,
    );
    fireEvent.press(screen.getByRole('button', { name: 'Notifications are off, Open settings' }));
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('is an alert when it has no action', () => {
    render(<Notice message="Sam deleted this task." />);
    expect(screen.getByRole('alert')).toHaveAccessibleName('Sam deleted this task.');
  });
});

describe('TabBar', () => {
  const items = [
    { key: 'list', label: 'List', icon: 'checklist' },
    { key: 'done', label: 'Done', icon: 'task-alt' },
  ] as const;

  test('selects only the active tab', () => {
    render(<TabBar items={items} activeKey="done" onSelect={jest.fn()} />);
    expect(screen.getByRole(TAB_ROLE, { selected: true })).toHaveAccessibleName('Done');
  });

  test('reports the key of the pressed tab', () => {
    const onSelect = jest.fn();
    render(<TabBar items={items} activeKey="list" onSelect={onSelect} />);
    fireEvent.press(screen.getByRole(TAB_ROLE, { name: 'Done' }));
    expect(onSelect).toHaveBeenCalledWith('done');
  });
});

test.each([
  ['back', 'Back'],
  ['close', 'Close'],
] as const)('StackScreen calls onBack from its %s button', (backVariant, name) => {
  const onBack = jest.fn();
  render(
    <StackScreen title="Invite" backVariant={backVariant} onBack={onBack}>
      {null}
    </StackScreen>,
  );
  fireEvent.press(screen.getByRole('button', { name }));
  expect(onBack).toHaveBeenCalledTimes(1);
});
