import { number, object } from 'yup';
import { WORLD_BOUNDS } from '../../src/features/map/geometry/mapBounds';

/** A square on the map. */
export const worldPointSchema = object({
  x: number().required().integer().min(WORLD_BOUNDS.minX).lessThan(WORLD_BOUNDS.maxX),
  y: number().required().integer().min(WORLD_BOUNDS.minY).lessThan(WORLD_BOUNDS.maxY),
  plane: number().required().oneOf([0, 1, 2, 3]),
}).noUnknown();
