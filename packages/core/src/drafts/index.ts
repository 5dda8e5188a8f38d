export * from './NoteDraft';
