import { number, object, string, type ObjectSchema } from 'yup';
import type { MapLabelsFile } from '../../map/mapLabels';
import { MAP_LOCATION_CATEGORIES, TELEPORT_TYPES, type MapLocation } from '../../map/mapLocations';
import {
  coordinateSchema,
  levelSchema,
  textListSchema,
  textSchema,
  worldPointSchema,
} from './fieldSchemas';

const MAX_LABEL_LENGTH = 40;

export const mapLabelSchema: ObjectSchema<MapLabelsFile['records'][number]> = object({
  id: textSchema.required(),
  name: textSchema.max(MAX_LABEL_LENGTH).required(),
  x: coordinateSchema,
  y: coordinateSchema,
  size: number<0 | 1 | 2>().oneOf([0, 1, 2]).required(),
});

export const mapLocationSchema: ObjectSchema<MapLocation> = object({
  id: textSchema.required(),
  category: string().oneOf(MAP_LOCATION_CATEGORIES).required(),
  name: textSchema.required(),
  point: worldPointSchema.required(),
  surfacePoint: worldPointSchema,
  areaName: textSchema,
  teleportType: string()
    .oneOf(TELEPORT_TYPES)
    .when('category', { is: 'teleport', then: (schema) => schema.required() }),
  item: textSchema,
  skill: textSchema,
  level: levelSchema,
  resources: textListSchema,
});
