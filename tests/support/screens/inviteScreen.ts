import { fireEvent, screen } from '@testing-library/react-native';

import { mockMembershipApi } from '../fakes/fakeMembershipApi';
import { advanceTime, pressByRole, renderApp, type RenderOptions } from './renderApp';

/** Launches the app with mocked membership calls, on a solo list unless `options` names a partner. */
export async function renderMembershipApp(options: RenderOptions = {}) {
  const app = await renderApp({
    partnerName: null,
    ...options,
    prepareLaunch(environment) {
      mockMembershipApi(environment.server, environment.device);
      options.prepareLaunch?.(environment);
    },
  });
  return { ...app, membershipApi: jest.mocked(app.services.membershipApi) };
}

export async function renderInviteScreen(options?: RenderOptions) {
  const app = await renderMembershipApp(options);
  await pressByRole('button', /^Better with two/);
  await advanceTime();
  return app;
}

export async function submitCode(text: string) {
  fireEvent.changeText(screen.getByLabelText('Invite code'), text);
  await pressByRole('button', 'Join list');
}
