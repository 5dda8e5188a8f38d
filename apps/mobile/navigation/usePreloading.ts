/** A phone has every screen's code at hand. */
export function usePreloading(_isSignedIn: boolean) {}
