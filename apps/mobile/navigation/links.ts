import { getStateFromPath, type InitialState, type LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { StackParams } from './params';
import { isOpenTo, ROUTES } from './routes';
import { TABS } from './tabs';

const pathsOf = (screens: Record<string, { path: string }>) =>
  Object.fromEntries(Object.entries(screens).map(([name, { path }]) => [name, path]));

const SCREENS = { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(ROUTES) };

const homeOf = (isSignedIn: boolean) => (isSignedIn ? 'Tabs' : 'SignIn');

/** Home goes under whatever a link opens, so that Back always leads somewhere. */
const configFor = (isSignedIn: boolean) =>
  ({ initialRouteName: homeOf(isSignedIn), screens: SCREENS }) as const;

/** URLs and deep links. A link that needs an account is held until its user has signed in. */
export function createLinks() {
  let heldPath: string | null = null;
  let hasStarted = false;

  return {
    optionsFor: (isSignedIn: boolean): LinkingOptions<StackParams> => ({
      prefixes: [createURL('')],
      config: configFor(isSignedIn),
      getStateFromPath(link, config) {
        const path = link.replace(/#.*/, '');
        const state = getStateFromPath(path, config);
        const target = state?.routes.at(-1)?.name;
        if (!target || isOpenTo(target, isSignedIn)) return state;
        if (!isSignedIn) heldPath = path;
        return { routes: [{ name: homeOf(isSignedIn) }] };
      },
    }),

    /** Undefined at launch, when the link that opened the app decides. */
    startFor(isSignedIn: boolean): InitialState | undefined {
      if (isSignedIn && heldPath) return getStateFromPath<StackParams>(heldPath, configFor(true));
      return hasStarted ? { routes: [{ name: homeOf(isSignedIn) }] } : undefined;
    },

    started(isSignedIn: boolean) {
      hasStarted = true;
      if (isSignedIn) heldPath = null;
    },
  };
}
