export { RootLayout as default } from '../screens/RootLayout';

/** Puts Home below a screen that a deep link opens. */
export const unstable_settings = { anchor: 'index' };
