import { lazy, object, type AnyObjectSchema, type ISchema, type ObjectSchema } from 'yup';
import { defineKeySchema } from './fieldSchemas';

/** For each `type` of `Union`, the schema of that member's other fields. */
type MemberSchemas<Union extends { type: string }> = {
  [Member in Union as Member['type']]: ObjectSchema<Omit<Member, 'type'>>;
};

/** Validates a value with the schema that its `type` field selects, and rejects any other `type`. */
export function defineUnionSchema<Union extends { type: string }>(
  memberSchemas: MemberSchemas<Union>,
): ISchema<Union> {
  const typeSchema = object({ type: defineKeySchema(memberSchemas) });
  const schemasByType = new Map<unknown, ISchema<unknown>>(
    Object.entries(memberSchemas as Record<string, AnyObjectSchema>).map(([type, memberSchema]) => [
      type,
      typeSchema.concat(memberSchema),
    ]),
  );
  return lazy(
    (value: Union | null) => schemasByType.get(value?.type) ?? typeSchema,
  ) as ISchema<Union>;
}
