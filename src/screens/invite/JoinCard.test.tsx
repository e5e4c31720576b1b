import { fireEvent, screen } from '@testing-library/react-native';

import { createRefusal, INVITER_CODE } from '../../../tests/support/fakes/fakeMembershipApi';
import {
  renderInviteScreen,
  renderMembershipApp,
  submitCode,
} from '../../../tests/support/screens/inviteScreen';
import { pressByRole } from '../../../tests/support/screens/renderApp';
import { formatInviteMessage } from '../../domain/members/inviteCode';
import type { ServerErrorCode } from '../../domain/serverError';

function getCodeField() {
  return screen.getByLabelText('Invite code');
}

test('focuses the field when opened by “Have a code?”', async () => {
  await renderMembershipApp();

  await pressByRole('button', 'Have a code?');

  expect(getCodeField()).toHaveProp('autoFocus', true);
});

test('replaces a partial code with the one in a pasted message', async () => {
  await renderInviteScreen();
  fireEvent.changeText(getCodeField(), 'ab');

  fireEvent.changeText(getCodeField(), `AB${formatInviteMessage('https://a.example', 'R2WD9H')}`);

  expect(getCodeField()).toHaveDisplayValue('R2WD9H');
});

test('names a character outside the alphabet as it is typed', async () => {
  await renderInviteScreen();

  fireEvent.changeText(getCodeField(), 'r0');

  expect(screen.getByRole('alert', { name: /the digits 0 or 1/ })).toBeOnTheScreen();
});

test('does not send an incomplete code', async () => {
  const { membershipApi } = await renderInviteScreen();

  await submitCode('R2W');

  expect(screen.getByRole('alert', { name: /Enter all 6 characters/ })).toBeOnTheScreen();
  expect(membershipApi.joinList).not.toHaveBeenCalled();
});

test('opens the shared List after joining', async () => {
  const { membershipApi } = await renderInviteScreen();

  await submitCode('r2w-d9h');

  expect(membershipApi.joinList).toHaveBeenCalledWith({ code: INVITER_CODE });
  expect(screen.getByLabelText(/^Alex, 0 tasks/)).toBeOnTheScreen();
});

test.each<[ServerErrorCode, RegExp]>([
  ['inviteInvalid', /isn’t valid/],
  ['inviteExpired', /has expired/],
  ['inviteOwn', /your own code/],
  ['listFull', /already has two people/],
  ['rateLimited', /Too many tries/],
  ['unreachable', /offline/],
])('shows %s beside the typed code', async (code, expectedMessage) => {
  const { membershipApi } = await renderInviteScreen();
  membershipApi.joinList.mockRejectedValue(createRefusal({ code }));

  await submitCode(INVITER_CODE);

  expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
  expect(getCodeField()).toHaveDisplayValue(INVITER_CODE);
});

test('clears a refusal when the code is edited', async () => {
  const { membershipApi } = await renderInviteScreen();
  membershipApi.joinList.mockRejectedValue(createRefusal({ code: 'inviteInvalid' }));
  await submitCode(INVITER_CODE);

  fireEvent.changeText(getCodeField(), 'R2WD9');

  expect(screen.queryByRole('alert')).toBeNull();
});

describe('a joiner with tasks', () => {
  function renderWithTasks() {
    return renderInviteScreen({
      buildList(builder) {
        builder.addTask('Buy milk');
        builder.addTask('Fix the bike');
      },
    });
  }

  test('is asked before anything changes', async () => {
    const { membershipApi } = await renderWithTasks();

    await submitCode(INVITER_CODE);

    expect(screen.getByRole('heading', { name: 'Bring your 2 tasks along?' })).toBeOnTheScreen();
    expect(membershipApi.joinList).not.toHaveBeenCalled();
  });

  test('is not asked for an invalid code', async () => {
    const { membershipApi } = await renderWithTasks();
    membershipApi.getInvitePreview.mockRejectedValue(createRefusal({ code: 'inviteInvalid' }));

    await submitCode(INVITER_CODE);

    expect(screen.queryByRole('button', { name: 'Merge my tasks' })).toBeNull();
  });

  test.each([
    ['Merge my tasks', 'merge'],
    ['Discard my tasks', 'discard'],
  ])('joins with “%s”', async (label, mergeStrategy) => {
    const { membershipApi } = await renderWithTasks();
    await submitCode(INVITER_CODE);

    await pressByRole('button', label);

    expect(membershipApi.joinList).toHaveBeenCalledWith({ code: INVITER_CODE, mergeStrategy });
  });

  test('can still discard after a merge exceeds the task limit', async () => {
    const { membershipApi } = await renderWithTasks();
    membershipApi.joinList.mockRejectedValue(createRefusal({ code: 'taskLimitExceeded' }));
    await submitCode(INVITER_CODE);

    await pressByRole('button', 'Merge my tasks');

    expect(screen.getByRole('alert', { name: /1,000 open tasks/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Discard my tasks' })).toBeEnabled();
  });
});
