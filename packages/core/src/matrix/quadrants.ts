export const LIMITED_QUADRANTS = ['DO_NOW', 'PLAN', 'DELEGATE'] as const;
export const QUADRANTS = [...LIMITED_QUADRANTS, 'LATER'] as const;

export type Quadrant = (typeof QUADRANTS)[number];
export type LimitedQuadrant = (typeof LIMITED_QUADRANTS)[number];

export interface Flags {
  important: boolean;
  urgent: boolean;
}

/** A quadrant that has no room, as in "Plan is full (10/10)". */
export interface FullQuadrant {
  quadrant: LimitedQuadrant;
  count: number;
  limit: number;
}

export function quadrantOf({ important, urgent }: Flags): Quadrant {
  if (important) return urgent ? 'DO_NOW' : 'PLAN';
  return urgent ? 'DELEGATE' : 'LATER';
}

export const flagsOf = (quadrant: Quadrant): Flags => ({
  important: quadrant === 'DO_NOW' || quadrant === 'PLAN',
  urgent: quadrant === 'DO_NOW' || quadrant === 'DELEGATE',
});

/** How many open tasks a quadrant takes. Later's limit is `Infinity`. */
export const limitOf = (quadrant: Quadrant, doNowLimit: number) =>
  ({ DO_NOW: doNowLimit, PLAN: 10, DELEGATE: 15, LATER: Infinity })[quadrant];

/** The fields of "Save to Later": no flags, and a memory of where the task was headed. */
export const waitingInLater = (wanted: LimitedQuadrant) => ({
  ...flagsOf('LATER'),
  waitingFor: wanted,
});

export const perQuadrant = <T>(valueOf: (quadrant: Quadrant) => T): Record<Quadrant, T> => ({
  DO_NOW: valueOf('DO_NOW'),
  PLAN: valueOf('PLAN'),
  DELEGATE: valueOf('DELEGATE'),
  LATER: valueOf('LATER'),
});
