import { parseReleaseConfig } from '../src/adapters/appConfig';
import { runScript } from './runScript';

// Without this check, a wrong setting would show only as a crash at the release's first start.
runScript(() => {
  const { backendUrl } = parseReleaseConfig({
    backendUrl: process.env.EXPO_PUBLIC_BACKEND_URL,
    supportEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
  });
  console.log(`Building a release for ${backendUrl}`);
});
