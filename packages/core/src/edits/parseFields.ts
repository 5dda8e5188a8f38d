import type { z } from 'zod';
import { parseOrRefuse } from '../api/errors';
import { ENTITIES, ENTITY_NAMES, type Entity, type Values } from '../schemas/entities';
import { instant } from '../schemas/fields';

const byEntity = (derive: (schema: z.ZodObject) => z.ZodObject) =>
  Object.fromEntries(ENTITY_NAMES.map((name) => [name, derive(ENTITIES[name].schema)])) as Record<
    Entity,
    z.ZodObject
  >;

const CREATE_SCHEMAS = byEntity((schema) => schema.extend({ createdAt: instant.optional() }));
const UPDATE_SCHEMAS = byEntity((schema) => schema.partial());

/** Every field of a new record, cleaned. Fields that no edit may set are dropped. */
export const parseCreate = (entity: Entity, fields: Values): Values =>
  parseOrRefuse(CREATE_SCHEMAS[entity], { ...ENTITIES[entity].defaults, ...fields });

export const parseUpdate = (entity: Entity, fields: Values): Values =>
  parseOrRefuse(UPDATE_SCHEMAS[entity], fields);
