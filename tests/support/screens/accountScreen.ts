import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Account } from '../../../src/domain/account/account';
import { MEMBER_ID } from '../fixtures/factories';
import { advanceTime, pressByRole, pressTab, renderApp, type RenderOptions } from './renderApp';

type AccountOptions = RenderOptions & { account?: Account };

/** Launches the app and opens Account from Settings. */
export async function renderAccount({ account, ...options }: AccountOptions = {}) {
  const app = await renderApp(options);
  if (account) act(() => app.device.user.setValue({ id: MEMBER_ID, account }));
  await pressTab('Settings');
  await pressByRole('button', /^Account/);
  return app;
}

export async function submitAddress(address = 'maya@example.com') {
  await pressByRole('button', 'Continue with email');
  fireEvent.changeText(screen.getByLabelText('Email address'), address);
  await pressByRole('button', 'Send code');
}

export async function enterCode(text: string) {
  fireEvent.changeText(screen.getByLabelText('6-digit code'), text);
  await advanceTime();
}

export function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}
