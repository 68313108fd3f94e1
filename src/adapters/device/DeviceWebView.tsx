// SCAFFOLD
export function DeviceWebView(): null {
  return null;
}
