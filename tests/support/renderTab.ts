import { advanceTime, pressTab, renderApp } from './renderApp';

/** Launches the app and opens the tab `name`. */
export async function renderTab(name: string, options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await pressTab(name);
  await advanceTime();
  return app;
}
