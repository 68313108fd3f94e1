/**
 * Runs in the page. Describes each visible text that an edge cuts off sideways, each word or figure
 * that breaks or loses its end, and each placeholder that is wider than its field.
 */
export function findLayoutDefects(surface: HTMLElement): string[] {
  const TOLERANCE_PX = 1.5;

  function isShown(element: Element) {
    const { top, bottom, width } = element.getBoundingClientRect();
    const surfaceBox = surface.getBoundingClientRect();
    return (
      width > 0 &&
      bottom > surfaceBox.top &&
      top < surfaceBox.bottom &&
      element.checkVisibility({ opacityProperty: true }) &&
      // A map's labels pan into view, and a covered screen is hidden from screen readers.
      element.closest('[role="img"], [aria-hidden="true"]') === null
    );
  }

  function isCutOffSideways(element: Element) {
    const { left, right } = element.getBoundingClientRect();
    for (let parent = element.parentElement; parent !== null; parent = parent.parentElement) {
      const { overflowX } = getComputedStyle(parent);
      if (overflowX === 'auto') return false;
      const parentBox = parent.getBoundingClientRect();
      const isOutside =
        left < parentBox.left - TOLERANCE_PX || right > parentBox.right + TOLERANCE_PX;
      if (overflowX === 'hidden' && isOutside) return true;
    }
    return false;
  }

  function hasBrokenWord(element: Element) {
    // A URL may break anywhere.
    if (element.textContent.includes('://')) return false;
    const textNodes = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    while (textNodes.nextNode()) {
      for (const word of textNodes.currentNode.textContent.matchAll(/[\p{L}\d,]{2,16}/gu)) {
        range.setStart(textNodes.currentNode, word.index);
        range.setEnd(textNodes.currentNode, word.index + word[0].length);
        const lineTops = [...range.getClientRects()].map(({ top }) => Math.round(top));
        if (new Set(lineTops).size > 1) return true;
      }
    }
    return false;
  }

  function isTruncatedFigure(element: Element) {
    return (
      /^[^\p{L}\s]*\d\S*$/u.test(element.textContent) && element.scrollWidth > element.clientWidth
    );
  }

  function hasClippedPlaceholder(input: HTMLInputElement) {
    const { font, fontSize, fontFamily, paddingLeft, paddingRight } = getComputedStyle(input);
    const context = document.createElement('canvas').getContext('2d');
    context.font = font || `${fontSize} ${fontFamily}`;
    const availableWidth = input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    return (
      input.value === '' &&
      context.measureText(input.placeholder).width > availableWidth + TOLERANCE_PX
    );
  }

  const texts = [...surface.querySelectorAll('div[dir="auto"], h1')].filter(isShown);
  const inputs = [...surface.querySelectorAll('input')].filter(isShown);
  return [
    ...texts.filter(isCutOffSideways).map(({ textContent }) => `Cut off: ${textContent}`),
    ...texts.filter(hasBrokenWord).map(({ textContent }) => `Broken word: ${textContent}`),
    ...texts.filter(isTruncatedFigure).map(({ textContent }) => `Truncated: ${textContent}`),
    ...inputs.filter(hasClippedPlaceholder).map(({ placeholder }) => `Clipped: ${placeholder}`),
  ];
}
