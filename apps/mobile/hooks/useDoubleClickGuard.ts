/** A phone has no double click. */
export function useDoubleClickGuard() {}
