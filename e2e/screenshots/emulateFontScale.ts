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
    '#root [dir="auto"], #root input, #root textarea',
  )) {
    const { maxFontSizeMultiplier, allowFontScaling, adjustsFontSizeToFit } = getTextProps(element);
    const { fontSize, lineHeight } = getComputedStyle(element);
    let scale =
      allowFontScaling === false ? 1 : Math.min(fontScale, maxFontSizeMultiplier || Infinity);
    do {
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
      for (const nestedText of element.querySelectorAll('span')) {
        Object.assign(nestedText.style, { fontSize: 'inherit', lineHeight: 'inherit' });
      }
      scale -= 0.1;
    } while (adjustsFontSizeToFit && scale > 0.6 && element.scrollWidth > element.clientWidth);
  }
}
