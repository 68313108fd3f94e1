import type { Schema } from 'yup';
import { clueSchema } from './clueSchema';
import { diaryTierSchema } from './diaryTierSchema';
import { fairyRingSchema, fairyRingSequenceSchema } from './fairyRingSchemas';
import { guideSectionSchema } from './guideSectionSchema';
import { itemAliasSchema } from './itemAliasSchema';
import { mapLabelSchema, mapLocationSchema } from './mapSchemas';
import { questSchema } from './questSchema';
import { skillActionSchema, skillBonusSchema } from './skillActionSchemas';
import { timerPresetSchema } from './timerPresetSchema';

/** For each array field of a content file, the schema of one element. */
type ElementSchemas = Record<string, Schema<unknown>>;

/** By file name, or by directory name for the files of a directory. */
const CONTENT_SCHEMAS = new Map<string | undefined, ElementSchemas>([
  ['clues', { records: clueSchema }],
  ['diaries', { records: diaryTierSchema }],
  ['fairy-rings', { records: fairyRingSchema, sequences: fairyRingSequenceSchema }],
  ['item-aliases', { records: itemAliasSchema }],
  ['map-labels', { records: mapLabelSchema }],
  ['map-locations', { records: mapLocationSchema }],
  ['quest-guides', { records: guideSectionSchema }],
  ['quests', { records: questSchema }],
  ['skill-actions', { records: skillActionSchema, bonuses: skillBonusSchema }],
  ['timer-presets', { records: timerPresetSchema }],
]);

export function getElementSchemas(name: string): ElementSchemas {
  const schemas = CONTENT_SCHEMAS.get(name.split('/')[0]);
  if (schemas === undefined) throw new Error(`Content file "${name}" has no schema`);
  return schemas;
}
