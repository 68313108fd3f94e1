import { boolean, number, object, string } from 'yup';
import { defineDocument } from '../storage/document';

interface ProStatus {
  isPro: boolean;
  /** The user whose purchase `isPro` reflects. */
  userId: string | null;
  proCheckedAtMs: number | null;
}

/** The last answer of the backend. A backup file never contains it. */
export const proStatusDocument = defineDocument<ProStatus>({
  name: 'pro-status',
  version: 1,
  schema: object({
    isPro: boolean().required(),
    userId: string().nullable().defined(),
    proCheckedAtMs: number().nullable().defined(),
  }).required(),
  defaultValue: { isPro: false, userId: null, proCheckedAtMs: null },
});
