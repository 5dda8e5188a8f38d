import type { FailedSave } from '@fourmost/sync';
import type { Listen } from '../thunk';

/** One with dependents holds what the user went on to type, and stays among the failed edits. */
const isBareApproval = ({ intents: [first], dependents }: FailedSave) =>
  dependents.length === 0 && first?.entity === 'suggestion' && first.fields.state === 'APPROVED';

/** The engine has marked their suggestions FAILED, and those cards hold the reason and the way out. */
export const dropRefusedApprovals = (listen: Listen) =>
  listen({
    predicate: (_action, now, before) => now.sync.failures !== before.sync.failures,
    // At once, so that no screen announces them as failed edits too.
    effect(_action, { getState, extra }) {
      const refused = getState().sync.failures.filter(isBareApproval);
      for (const { id } of refused) extra.account?.engine.discard(id);
    },
  });
