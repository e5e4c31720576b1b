import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { ConfirmSheet } from './ConfirmSheet';
import { ErrorBoundary } from './ErrorBoundary';
import { Snackbar } from './Snackbar';
import { Text } from './Text';

beforeAll(() => jest.useFakeTimers());

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

describe('ConfirmSheet', () => {
  function renderSheet({ isVisible = true, isLoading = false } = {}) {
    const onClose = jest.fn();
    const onDiscard = jest.fn();
    const actions = [
      { label: 'Merge', onPress: jest.fn(), isLoading },
      { label: 'Discard', onPress: onDiscard },
    ];
    render(
      <ConfirmSheet
        isVisible={isVisible}
        onClose={onClose}
        icon="merge"
        title="Bring your tasks?"
        actions={actions}
      />,
    );
    return { onClose, onDiscard };
  }

  function dragSheet(translationY: number, velocityY: number) {
    act(() => {
      fireGestureHandler(getByGestureTestId('sheet-drag'), [
        { state: State.ACTIVE, translationY },
        { state: State.END, translationY, velocityY },
      ]);
      jest.runOnlyPendingTimers();
    });
  }

  const dismissals: [string, () => void][] = [
    ['Cancel', () => pressButton('Cancel')],
    [
      'a scrim tap',
      () => fireEvent.press(screen.getByTestId('sheet-scrim', { includeHiddenElements: true })),
    ],
    ['the back button', () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose')],
    ['the escape gesture', () => fireEvent(screen.getByRole('heading'), 'accessibilityEscape')],
    ['a long drag', () => dragSheet(150, 0)],
    ['a fast drag', () => dragSheet(30, 1500)],
  ];

  test('renders no content while hidden', () => {
    renderSheet({ isVisible: false });
    expect(screen.queryByRole('heading')).toBeNull();
  });

  test('calls the pressed action', () => {
    const { onDiscard } = renderSheet();
    pressButton('Discard');
    expect(onDiscard).toHaveBeenCalledTimes(1);
  });

  test.each(dismissals)('closes on %s', (_name, dismissSheet) => {
    const { onClose } = renderSheet();
    dismissSheet();
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test.each(dismissals)('ignores %s while an action is loading', (_name, dismissSheet) => {
    const { onClose } = renderSheet({ isLoading: true });
    dismissSheet();
    expect(onClose).not.toHaveBeenCalled();
  });

  test('stays open after a short, slow drag', () => {
    const { onClose } = renderSheet();
    dragSheet(40, 100);
    expect(onClose).not.toHaveBeenCalled();
  });

  test('disables the other actions while one is loading', () => {
    renderSheet({ isLoading: true });
    expect(screen.getByRole('button', { name: 'Discard' })).toBeDisabled();
  });
});

describe('Snackbar', () => {
  test('calls its action', () => {
    const onPress = jest.fn();
    render(<Snackbar message="3 deleted" action={{ label: 'Undo', onPress }} durationMs={5000} />);
    pressButton('Undo');
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('calls onDismiss from the Dismiss button', () => {
    const onDismiss = jest.fn();
    render(<Snackbar message="3 deleted" onDismiss={onDismiss} />);
    pressButton('Dismiss');
    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  test('has no button for a plain message', () => {
    render(<Snackbar message="Code copied" />);
    expect(screen.queryByRole('button')).toBeNull();
  });
});

describe('ErrorBoundary', () => {
  const renderError = new Error('Render failed');

  /** Renders a child that throws while `child.shouldThrow` is true. */
  function renderFailingChild() {
    jest.spyOn(console, 'error').mockImplementation();
    const onError = jest.fn();
    const child = { shouldThrow: true };
    function FailingChild() {
      if (child.shouldThrow) throw renderError;
      return <Text variant="title">Our list</Text>;
    }
    render(
      <ErrorBoundary onError={onError}>
        <FailingChild />
      </ErrorBoundary>,
    );
    return { onError, child };
  }

  test('shows the crash screen when a child throws', () => {
    renderFailingChild();
    expect(screen.getByRole('heading')).toHaveTextContent('Something went wrong');
  });

  test('reports the error', () => {
    const { onError } = renderFailingChild();
    expect(onError).toHaveBeenCalledWith(renderError);
  });

  test('mounts the children again on Restart', () => {
    const { child } = renderFailingChild();
    child.shouldThrow = false;
    pressButton('Restart');
    expect(screen.getByRole('heading')).toHaveTextContent('Our list');
  });
});
