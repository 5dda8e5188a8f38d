import {
  StackActions,
  type NavigationAction,
  type Router,
  type StackNavigationState,
} from '@react-navigation/native';
import type { StackParams } from './params';

const idIn = (params: unknown) => (params as { id?: string } | undefined)?.id;

/**
 * In a wide window a list can open another record in the panel that is showing. That replaces the
 * screen instead of changing its parameters, so that a draft in it is asked about first.
 */
export const replacingRecords = <Action extends NavigationAction>(
  stack: Router<StackNavigationState<StackParams>, Action>,
): Partial<typeof stack> => ({
  getStateForAction(state, action, options) {
    const top = state.routes[state.index];
    const { name, params } = (action.payload ?? {}) as { name?: string; params?: object };
    const isAnotherRecord =
      action.type === 'NAVIGATE' && top && top.name === name && idIn(top.params) !== idIn(params);
    const meant = isAnotherRecord
      ? { ...action, ...StackActions.replace(name, params), source: top.key }
      : action;
    return stack.getStateForAction(state, meant, options);
  },
});
