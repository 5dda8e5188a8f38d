/** A phone has every screen's code at hand, compiled. */
export const Rehearsal = () => null;
