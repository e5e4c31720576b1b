import { createFeedbackStore } from './feedbackStore';

test.each([
  ['message', 'undo'],
  ['undo', 'message'],
] as const)('keeps the message on top when %s precedes %s', (firstKind, secondKind) => {
  const store = createFeedbackStore();
  store.getState().actions.showSnackbar({ kind: firstKind, text: 'First' });

  store.getState().actions.showSnackbar({ kind: secondKind, text: 'Second' });

  expect(store.getState().snackbars.map(({ kind }) => kind)).toEqual(['message', 'undo']);
});
