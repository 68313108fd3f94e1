// SCAFFOLD
export function FakeWebView(): null {
  return null;
}
