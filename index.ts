import { parseReleaseConfig } from './src/adapters/appConfig';
import { createDeviceServices } from './src/adapters/createDeviceServices';
import { registerRoots } from './src/registerRoots';

const config = parseReleaseConfig({
  backendUrl: process.env.EXPO_PUBLIC_BACKEND_URL,
  supportEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
});

registerRoots(createDeviceServices(config));
