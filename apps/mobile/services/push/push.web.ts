import type { Push } from './contract';

/** A closed browser tab can be woken only through a hosted push service. */
export const push: Push | null = null;
