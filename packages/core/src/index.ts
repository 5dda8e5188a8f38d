// What every screen needs. A feature's own rules are a folder with an index, imported as
// `@fourmost/core/<folder>`, so that they load with the feature.
// `export *` runs its module at start, and an export by name at its first use.
export {
  CODE_LENGTH,
  CODE_MINUTES,
  fitsPasswordLimit,
  linkRequest,
  loginRequest,
  verifyRequest,
} from './api/auth';
export type * from './api/auth';
export * from './api/consent';
export * from './api/errors';
export * from './api/sync';
export * from './edits';
export * from './matrix/order';
export * from './matrix/quadrants';
export * from './schemas/entities';
export * as field from './schemas/fields';
export { NAME_MAX, NOTES_MAX } from './schemas/fields';
export * from './schemas/fitTitle';
export * from './schemas/problems';
export {
  activityFields,
  contactFields,
  projectFields,
  repeatRule,
  SCHEMAS,
  stepFields,
  taskFields,
  type RepeatRule,
} from './schemas/records';
export * from './schemas/user';
export * from './time/days';
