const MAX_BULLETED_DETAIL_COUNT = 5;
const NUMBER_PREFIX_PATTERN = /^\d+[.:] /;

/** True for a long list, unless a line has its own number, as in "9. East to centre." */
export function shouldNumberDetails(details: readonly string[]): boolean {
  return (
    details.length > MAX_BULLETED_DETAIL_COUNT &&
    !details.some((detail) => NUMBER_PREFIX_PATTERN.test(detail))
  );
}
