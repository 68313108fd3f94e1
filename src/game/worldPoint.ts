/** A game square. `y` increases northward; `plane` 0 is the ground floor. */
export interface WorldPoint {
  x: number;
  y: number;
  plane: number;
}
