import type { z } from 'zod';
import { parseOrRefuse } from '../api/errors';
import { ENTITIES, type Entity, type Values } from '../schemas/entities';
import { instant } from '../schemas/fields';
import { SCHEMAS } from '../schemas/records';

/** Each is derived at its first use, so that a first edit does not wait for all of them. */
function byEntity(derive: (schema: z.ZodObject) => z.ZodObject) {
  const derived: Partial<Record<Entity, z.ZodObject>> = {};
  return (entity: Entity) => (derived[entity] ??= derive(SCHEMAS[entity]));
}

const createSchemaOf = byEntity((schema) => schema.extend({ createdAt: instant.optional() }));
const updateSchemaOf = byEntity((schema) => schema.partial());

/** Every field of a new record, cleaned. Fields that no edit may set are dropped. */
export const parseCreate = (entity: Entity, fields: Values): Values =>
  parseOrRefuse(createSchemaOf(entity), { ...ENTITIES[entity].defaults, ...fields });

export const parseUpdate = (entity: Entity, fields: Values): Values =>
  parseOrRefuse(updateSchemaOf(entity), fields);
