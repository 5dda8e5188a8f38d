import type { CreateWidgets } from './contract';

/** A browser has no widgets. */
export const createWidgets: CreateWidgets = () => null;
