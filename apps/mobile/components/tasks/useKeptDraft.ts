import { changedFields } from '@fourmost/core';
import { useEffect, useMemo, useRef, useState } from 'react';
import { z } from 'zod';
import { useUser } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { userScope } from '../../services/storage/scope';
import { storedValue } from '../../services/storage/storedValue';
import { taskDraft, type TaskDraft } from './taskDraft';

/** Text is kept as typed, whether or not it could be saved. */
const asTyped = taskDraft.extend({
  title: z.string(),
  notes: z.string().nullable(),
  delegateTo: z.string().nullable(),
});
const keptDraft = z.object({ initialValues: asTyped, values: asTyped });

/** The form itself still holds the draft, and sync reports storage that has failed. */
const carryOn = () => null;

/**
 * Keeps a copy of the form on the device, for when the phone closes the app or the sign-in expires
 * under it. `left` holds the changes from a form that ended that way.
 */
export function useKeptDraft(
  name: string,
  { initialValues, values, dirty }: z.output<typeof keptDraft> & { dirty: boolean },
) {
  const { storage } = useServices();
  const userId = useUser().id;
  const copy = useMemo(
    () => storedValue(userScope(storage, userId), `draft.${name}`, keptDraft),
    [name, storage, userId],
  );
  const [left, setLeft] = useState<{ title: string; changes: Partial<TaskDraft> } | null>(null);
  const hasWritten = useRef(false);

  useEffect(() => {
    copy.read().then((kept) => {
      if (!kept) return;
      const changes = changedFields('task', kept.initialValues, kept.values);
      setLeft({ title: kept.values.title, changes });
    }, carryOn);
  }, [copy]);

  useEffect(() => {
    if (dirty) copy.write({ initialValues, values }).catch(carryOn);
    else if (hasWritten.current) copy.remove().catch(carryOn);
    hasWritten.current = dirty;
  }, [copy, dirty, initialValues, values]);

  const forget = () => void copy.remove().catch(carryOn);
  return {
    left,
    forget,
    dismissLeft() {
      setLeft(null);
      if (!dirty) forget();
    },
  };
}
