import { array, object, string } from 'yup';
import { defineDocument } from '../../features/storage/document';

export const mapPreferencesDocument = defineDocument({
  name: 'map-preferences',
  version: 1,
  schema: object({
    /** The place categories that are drawn as layers. */
    layers: array(string().required()).required(),
    /** The most recent first. */
    recentPlaceIds: array(string().required()).required(),
  }),
  defaultValue: { layers: ['fairyRing'], recentPlaceIds: [] },
});
