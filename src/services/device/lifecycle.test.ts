import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createLifecycle } from './lifecycle';

test('turns off the reachability probe', () => {
  createLifecycle();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  { states: [false], expected: [false] },
  { states: [null], expected: [true] },
  { states: [null, true, true], expected: [true] },
  { states: [true, false, true], expected: [true, false, true] },
])('emits $expected for the network states $states', ({ states, expected }) => {
  const handler = jest.fn();
  createLifecycle().subscribeToNetwork(handler);
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;

  for (const isConnected of states) emitState({ isConnected });

  expect(handler.mock.calls.flat()).toEqual(expected);
});

test.each([
  { states: ['active', 'background', 'active'], expectedCount: 1 },
  { states: ['active', 'background', 'inactive', 'active'], expectedCount: 1 },
  { states: ['background', 'active', 'inactive', 'active'], expectedCount: 1 },
  { states: ['active', 'inactive', 'active'], expectedCount: 0 },
])('emits $expectedCount foreground events for $states', ({ states, expectedCount }) => {
  const [initialState, ...laterStates] = states;
  AppState.currentState = initialState;
  const handler = jest.fn();
  createLifecycle().subscribeToForeground(handler);
  const [, emitState] = jest.mocked(AppState.addEventListener).mock.lastCall;

  for (const state of laterStates) emitState(state);

  expect(handler).toHaveBeenCalledTimes(expectedCount);
});
