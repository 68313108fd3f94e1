/**
 * Runs in the page. react-native-web has no font scale, so this enlarges the text that is on screen,
 * following the three props that limit scaling on Android.
 */
export function emulateFontScale(fontScale: number) {
  function getTextProps(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    let fiber = element[fiberKey].return;
    while (fiber && !('maxFontSizeMultiplier' in (fiber.memoizedProps ?? {}))) fiber = fiber.return;
    return fiber?.memoizedProps ?? {};
  }

  for (const element of document.querySelectorAll(
    ':is(#root, .floating-window) :is([dir="auto"], input, textarea)',
  )) {
    const { maxFontSizeMultiplier, allowFontScaling, adjustsFontSizeToFit } = getTextProps(element);
    const originalSizes = [element, ...element.querySelectorAll('span')].map((textElement) => {
      const { fontSize, lineHeight } = getComputedStyle(textElement);
      return { textElement, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });
    let scale =
      allowFontScaling === false ? 1 : Math.min(fontScale, maxFontSizeMultiplier || Infinity);
    do {
      for (const { textElement, fontSize, lineHeight } of originalSizes) {
        textElement.style.fontSize = `${fontSize * scale}px`;
        textElement.style.lineHeight = `${lineHeight * scale}px`;
      }
      scale -= 0.1;
    } while (adjustsFontSizeToFit && scale > 0.6 && element.scrollWidth > element.clientWidth);
  }
}
