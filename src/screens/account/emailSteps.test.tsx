import { act, screen } from '@testing-library/react-native';

import {
  enterCode,
  getHeading,
  renderAccount,
  submitAddress,
} from '../../../tests/support/screens/accountScreen';
import { advanceTime, pressByRole } from '../../../tests/support/screens/renderApp';
import { EMAIL_CODE_RESEND_DELAY_MS } from '../../domain/account/accountEmailCode';
import { MINUTE_MS, SECOND_MS } from '../../domain/dates/time';
import { ServerError, type ServerErrorDetails } from '../../domain/serverError';

async function renderCodeStep() {
  const app = await renderAccount();
  await submitAddress();
  return app;
}

async function renderRefusedCode(details: ServerErrorDetails) {
  const app = await renderCodeStep();
  app.services.accountApi.verifyEmailCode.mockRejectedValueOnce(
    new ServerError(details, 'Refused'),
  );
  await enterCode('111111');
  return app;
}

describe('the address step', () => {
  test('requests a code for the normalized address', async () => {
    const { services } = await renderAccount();

    await submitAddress(' Maya@Example.com ');

    expect(services.accountApi.requestEmailCode).toHaveBeenCalledWith({
      email: 'maya@example.com',
    });
  });

  test('explains an invalid address without a request', async () => {
    const { services } = await renderAccount();

    await submitAddress('maya@example');

    expect(screen.getByRole('alert', { name: /name@example.com/ })).toBeOnTheScreen();
    expect(services.accountApi.requestEmailCode).not.toHaveBeenCalled();
  });

  test('says how long a rate limit lasts', async () => {
    const { services } = await renderAccount();
    services.accountApi.requestEmailCode.mockRejectedValue(
      new ServerError({ code: 'rateLimited', retryAfterMs: 12 * MINUTE_MS }, 'Refused'),
    );

    await submitAddress();

    expect(screen.getByRole('alert', { name: /12 minutes/ })).toBeOnTheScreen();
  });

  test('sends the code on Retry after an outage', async () => {
    const { device } = await renderAccount();
    act(() => device.network.setConnected(false));
    await submitAddress();
    act(() => device.network.setConnected(true));

    await pressByRole('button', /^Retry/);

    expect(getHeading('Check your email')).toBeOnTheScreen();
  });
});

describe('the code step', () => {
  test.each(['482913', '482 913', 'Your Eitherway code is 482913. It works once, for 10 minutes.'])(
    'submits the code in %j without a button',
    async (text) => {
      const { services } = await renderCodeStep();

      await enterCode(text);

      expect(services.accountApi.verifyEmailCode.mock.calls).toEqual([
        [{ email: 'maya@example.com', code: '482913', intent: 'save' }],
      ]);
    },
  );

  test('shows the address of the saved account', async () => {
    await renderCodeStep();

    await enterCode('482913');

    expect(getHeading('Your account is saved')).toBeOnTheScreen();
    expect(screen.getByText('maya@example.com')).toBeOnTheScreen();
  });

  test.each<[ServerErrorDetails, string]>([
    [{ code: 'emailCodeWrong', remainingAttemptCount: 4 }, 'That code isn’t right. 4 tries left.'],
    [{ code: 'emailCodeExpired' }, 'That code has expired. Send a new one.'],
    [{ code: 'emailCodeLocked' }, 'Too many wrong tries. Send a new code.'],
  ])('explains %j', async (details, expected) => {
    await renderRefusedCode(details);

    expect(screen.getByRole('alert', { name: expected })).toBeOnTheScreen();
  });

  test('starts a new code with a digit typed after a wrong one', async () => {
    await renderRefusedCode({ code: 'emailCodeWrong' });

    await enterCode('1111114');

    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('4');
  });

  test('accepts a code pasted after a wrong one', async () => {
    const { services } = await renderRefusedCode({ code: 'emailCodeWrong' });

    await enterCode('111111482913');

    expect(services.accountApi.verifyEmailCode.mock.lastCall).toMatchObject([{ code: '482913' }]);
  });

  test('submits the same code on Retry after an outage', async () => {
    await renderRefusedCode({ code: 'unreachable' });

    await pressByRole('button', 'Retry');

    expect(getHeading('Your account is saved')).toBeOnTheScreen();
  });

  test('counts down to the next request', async () => {
    await renderCodeStep();

    await advanceTime(6 * SECOND_MS);

    expect(screen.getByText('Send again in 0:24')).toBeOnTheScreen();
  });

  test('starts over after Send again', async () => {
    await renderRefusedCode({ code: 'emailCodeLocked' });
    await advanceTime(EMAIL_CODE_RESEND_DELAY_MS);

    await pressByRole('button', 'Send again');

    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
    expect(screen.getByText('Send again in 0:30')).toBeOnTheScreen();
  });

  test('goes back to the typed address', async () => {
    await renderCodeStep();

    await pressByRole('button', 'Back');

    expect(screen.getByLabelText('Email address')).toHaveDisplayValue('maya@example.com');
  });

  test('reuses a code that was just sent to the same address', async () => {
    const { services } = await renderCodeStep();
    await pressByRole('button', 'Change address');

    await pressByRole('button', 'Send code');

    expect(getHeading('Check your email')).toBeOnTheScreen();
    expect(services.accountApi.requestEmailCode).toHaveBeenCalledTimes(1);
  });
});
