import { renderRouter } from 'expo-router/testing-library';
import { AppProviders } from '../../src/features/AppProviders';
import { FeedbackScreen } from '../../src/screens/feedback/FeedbackScreen';
import { FullScreenHost } from '../../src/screens/host/FullScreenHost';
import { UpgradeScreen } from '../../src/screens/upgrade/UpgradeScreen';
import { createTestRuntime } from './createTestRuntime';

/** Renders one card of Settings alone, with the screens that it leads to. */
export async function renderSettingsCard(card, services) {
  const runtime = createTestRuntime(services);
  const routes = {
    index: () => <FullScreenHost title="Settings">{card}</FullScreenHost>,
    upgrade: UpgradeScreen,
    feedback: FeedbackScreen,
  };
  await renderRouter(routes, {
    wrapper: ({ children }) => <AppProviders runtime={runtime}>{children}</AppProviders>,
  });
  return runtime;
}
