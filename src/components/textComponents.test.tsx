import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { AccessibilityInfo, Platform, TextInput } from 'react-native';

import { DEFAULT_PREFERENCES } from '../domain/preferences';
import { ThemeProvider } from '../theme/ThemeProvider';
import { Avatar } from './Avatar';
import { CodeField } from './CodeField';
import { InlineError } from './InlineError';
import { SectionLabel } from './SectionLabel';
import { Text } from './Text';
import { TextField } from './TextField';

test.each(['title', 'heading', 'barTitle'] as const)('Text variant %s is a heading', (variant) => {
  render(<Text variant={variant}>Our list</Text>);
  expect(screen.getByRole('heading')).toHaveTextContent('Our list');
});

test.each([
  [2, 'Mine, 2'],
  [0, 'Mine, 0'],
  [undefined, 'Mine'],
])('SectionLabel with count %s is named "%s"', (count, expectedName) => {
  render(<SectionLabel label="Mine" count={count} />);
  expect(screen.getByRole('heading')).toHaveAccessibleName(expectedName);
});

test.each([
  [' maya', 'M'],
  ['élodie', 'É'],
  ['🦊 Sam', '🦊'],
])('Avatar abbreviates "%s" to %s', (name, expectedInitial) => {
  render(<Avatar name={name} member="me" />);
  expect(screen.getByText(expectedInitial, { includeHiddenElements: true })).toBeOnTheScreen();
});

describe('InlineError', () => {
  test('has no alert without a message', () => {
    render(<InlineError message={null} />);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('keeps its live region mounted without a message', () => {
    render(<InlineError message={null} />);
    expect(screen.root).toHaveProp('aria-live', 'polite');
  });

  test('requests an announcement only on iOS', () => {
    const announceMessage = jest
      .mocked(AccessibilityInfo.announceForAccessibilityWithOptions)
      .mockClear();
    render(<InlineError message="Enter a name." />);
    const expectedCalls = Platform.OS === 'ios' ? [['Enter a name.', { queue: true }]] : [];
    expect(announceMessage.mock.calls).toEqual(expectedCalls);
  });
});

describe('TextField', () => {
  test('shows its error as an alert', () => {
    render(<TextField label="Name" error="Enter a name." />);
    expect(screen.getByRole('alert')).toHaveAccessibleName('Enter a name.');
  });

  test('passes its ref to the input', () => {
    const ref = createRef<TextInput>();
    render(<TextField label="Name" ref={ref} />);
    expect(ref.current).toBeInstanceOf(TextInput);
  });

  test('requests the dark keyboard in dark mode', () => {
    render(
      <ThemeProvider {...DEFAULT_PREFERENCES} mode="dark">
        <TextField label="Name" />
      </ThemeProvider>,
    );
    expect(screen.getByLabelText('Name')).toHaveProp('keyboardAppearance', 'dark');
  });
});

describe('CodeField', () => {
  test('shows each character in its own box', () => {
    render(<CodeField accessibilityLabel="Code" value="K7M" onChangeText={jest.fn()} />);
    const boxes = screen.getAllByText(/^\w$/, { includeHiddenElements: true });
    expect(boxes.map((box) => box.props.children)).toEqual(['K', '7', 'M']);
  });

  test.each([
    ['appends a typed character', 'K7', 'K7m', 'K7m'],
    ['removes a deleted character', 'K7M', 'K7', 'K7'],
    ['appends a pasted fragment', 'K7M', 'K7M - Q4X', 'K7M - Q4X'],
    ['passes a long paste on whole', '', 'Join my list: K7M-Q4X', 'Join my list: K7M-Q4X'],
    ['replaces a partial code with a pasted one', 'R2', 'R2K7MQ4X', 'K7MQ4X'],
    ['replaces a whole code with an autofilled one', '482913', '482913105577', '105577'],
  ])('%s', (_title, value, inputText, expectedText) => {
    const onChangeText = jest.fn();
    render(<CodeField accessibilityLabel="Code" value={value} onChangeText={onChangeText} />);
    fireEvent.changeText(screen.getByLabelText('Code'), inputText);
    expect(onChangeText).toHaveBeenCalledWith(expectedText);
  });

  test('sets no maxLength that would truncate a paste', () => {
    render(<CodeField accessibilityLabel="Code" value="" onChangeText={jest.fn()} />);
    expect(screen.getByLabelText('Code')).not.toHaveProp('maxLength');
  });
});
