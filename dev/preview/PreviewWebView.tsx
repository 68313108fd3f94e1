// SCAFFOLD
export function PreviewWebView(): null {
  return null;
}
