import { boolean, object } from 'yup';
import { defineDocument } from '../../features/storage/document';

export const hiscoresPreferencesDocument = defineDocument({
  name: 'hiscores-preferences',
  version: 1,
  schema: object({
    hasVirtualLevels: boolean().required(),
    hasSkillList: boolean().required(),
  }).required(),
  defaultValue: { hasVirtualLevels: false, hasSkillList: false },
});
