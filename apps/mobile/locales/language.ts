import type english from './en';

/** English gives the shape, so a string missing from another language is a type error. */
export type Language = typeof english;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Language['strings'] };
  }
}
