import type { Position } from '../geometry/mapBounds';

const SPACING_DP = 4;
const ROW_HEIGHT_DP = 32;

/** A centre and a size, in dp. */
export interface Box extends Position {
  width: number;
  height: number;
}

interface BoxIndex {
  addBox: (box: Box) => void;
  hasOverlap: (box: Box) => boolean;
}

function isOverlapping(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 + SPACING_DP &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2 + SPACING_DP
  );
}

/** Keeps boxes in horizontal rows, so that an overlap test compares only with neighbours. */
export function createBoxIndex(): BoxIndex {
  const rows = new Map<number, Box[]>();

  function getRows({ y, height }: Box): Box[][] {
    const reach = (height + SPACING_DP) / 2;
    const lastRowIndex = Math.floor((y + reach) / ROW_HEIGHT_DP);
    const coveredRows: Box[][] = [];
    for (let index = Math.floor((y - reach) / ROW_HEIGHT_DP); index <= lastRowIndex; index += 1) {
      const row = rows.get(index) ?? [];
      rows.set(index, row);
      coveredRows.push(row);
    }
    return coveredRows;
  }

  return {
    addBox: (box) => getRows(box).forEach((row) => row.push(box)),
    hasOverlap: (box) => getRows(box).some((row) => row.some((other) => isOverlapping(box, other))),
  };
}
