import { createDeviceServices } from '../src/adapters/createDeviceServices';
import { registerRoots } from '../src/registerRoots';
import { DEV_PORTS, DEV_SUPPORT_EMAIL } from './ports';

/** The real adapters and game services. `adb reverse` forwards the backend's port. */
export function startOnPhone(): void {
  const backendUrl = `http://127.0.0.1:${DEV_PORTS.backend}`;
  registerRoots(createDeviceServices({ backendUrl, supportEmail: DEV_SUPPORT_EMAIL }));
}
