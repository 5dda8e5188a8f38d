import {
  createNavigationContainerRef,
  getActionFromState,
  getStateFromPath,
  StackActions,
  type InitialState,
  type LinkingOptions,
} from '@react-navigation/native';
import { addEventListener, createURL, getLinkingURL } from 'expo-linking';
import { Platform } from 'react-native';
import { shallowEqual } from 'react-redux';
import { forgetLink } from './forgetLink';
import type { StackParams } from './params';
import { isOpenTo, ROUTES } from './routes';
import { TABS } from './tabs';

type LinkedState = Parameters<typeof getActionFromState>[0];

/** The system hands the app only those web addresses that its server has vouched for. */
const VOUCHED_FOR = 'https://*';
const BEFORE_PATH = /^(https:\/\/[^/]*|[^:]*:\/*)/;

const pathsOf = (screens: Record<string, { path: string }>) =>
  Object.fromEntries(Object.entries(screens).map(([name, { path }]) => [name, path]));

const SCREENS = { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(ROUTES) };

const homeOf = (isSignedIn: boolean) => (isSignedIn ? 'Tabs' : 'SignIn');

/** Home goes under whatever a link opens, so that Back always leads somewhere. */
const configFor = (isSignedIn: boolean) =>
  ({ initialRouteName: homeOf(isSignedIn), screens: SCREENS }) as const;

/** URLs and deep links. A link that needs an account is held until its user has signed in. */
export function createLinks() {
  const ref = createNavigationContainerRef<StackParams>();
  let heldPath: string | null = null;
  let showing: 'nothing' | 'signIn' | 'account' = 'nothing';

  function stateFor(link: string, isSignedIn: boolean) {
    const path = link.replace(/#.*/, '');
    const state = getStateFromPath<StackParams>(path, configFor(isSignedIn));
    const target = state?.routes.at(-1)?.name;
    // A phone also gets links that are not for a screen, such as the answer of a consent page.
    if (target === 'NotFound' && Platform.OS !== 'web') return undefined;
    if (!target || isOpenTo(target, isSignedIn)) return state;
    // At sign-out the last address is read once more. It is not for whoever signs in next.
    if (!isSignedIn && showing !== 'account') heldPath = path;
    return undefined;
  }

  /** A link opens on top. Reusing the screen that is there would sweep its draft away. */
  function actionFor(state: LinkedState, isSignedIn: boolean) {
    const target = state.routes.at(-1);
    if (target?.name === 'SignIn') return StackActions.popTo('SignIn');
    const top = ref.getCurrentRoute();
    const isOpen =
      top?.name === target?.name && shallowEqual(top?.params ?? {}, target?.params ?? {});
    return !target || target.name === 'Tabs' || isOpen
      ? getActionFromState(state, configFor(isSignedIn))
      : StackActions.push(target.name, target.params);
  }

  function open(path: string, isSignedIn: boolean) {
    const state = ref.isReady() ? stateFor(path, isSignedIn) : undefined;
    const action = state && actionFor(state, isSignedIn);
    if (action) ref.dispatch(action);
  }

  return {
    ref,
    open,

    optionsFor: (isSignedIn: boolean): LinkingOptions<StackParams> => ({
      prefixes: [createURL(''), VOUCHED_FOR],
      config: configFor(isSignedIn),
      // React Navigation's own way gives up after 150 ms, which a cold start can exceed.
      getInitialURL: getLinkingURL,
      getStateFromPath: (path) => stateFor(path, isSignedIn),
      subscribe() {
        const subscription = addEventListener('url', ({ url }) => {
          open(url.replace(BEFORE_PATH, ''), isSignedIn);
          if (isSignedIn) forgetLink();
        });
        return () => subscription.remove();
      },
    }),

    /** Undefined at launch, when the link that opened the app decides. */
    startFor(isSignedIn: boolean): InitialState | undefined {
      if (isSignedIn && heldPath) return stateFor(heldPath, true);
      return showing === 'nothing' ? undefined : { routes: [{ name: homeOf(isSignedIn) }] };
    },

    started(isSignedIn: boolean) {
      showing = isSignedIn ? 'account' : 'signIn';
      if (!isSignedIn) return;
      heldPath = null;
      forgetLink();
    },
  };
}
