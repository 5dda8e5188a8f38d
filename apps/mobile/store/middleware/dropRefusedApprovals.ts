import type { FailedSave } from '@fourmost/sync';
import type { Listen } from '../thunk';

/** One with dependents holds what the user went on to type, and stays among the failed edits. */
const isBareApproval = ({ intents: [first], dependents }: FailedSave) =>
  dependents.length === 0 && first?.entity === 'suggestion' && first.fields.state === 'APPROVED';

/** The engine has marked their suggestions FAILED, and those cards hold the reason and the way out. */
export const dropRefusedApprovals = (listen: Listen) =>
  listen({
    predicate: (_action, now, before) => now.sync.failures !== before.sync.failures,
    async effect(_action, { getState, extra }) {
      const { account } = extra;
      const refused = getState().sync.failures.filter(isBareApproval);
      // The engine is still telling of the failure, and is not to be entered twice.
      await Promise.resolve();
      for (const { id } of refused) account?.engine.discard(id);
    },
  });
