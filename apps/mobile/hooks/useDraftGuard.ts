import FilePen from '@lucide/icons/icons/file-pen';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useFeedback } from './useFeedback';
import { useTranslation } from './useTranslation';
import { useUnloadWarning } from './useUnloadWarning';

/** Asks before a screen with unsaved input is left. Returns the way to leave once it is saved. */
export function useDraftGuard(hasDraft: boolean, onLeave?: () => void) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  const isSaved = useRef(false);

  useUnloadWarning(hasDraft);
  usePreventRemove(hasDraft, async ({ data }) => {
    const mayLeave =
      isSaved.current ||
      (await confirm({
        icon: FilePen,
        color: 'danger',
        title: t('common.draft.title'),
        message: t('common.draft.message'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.draft.keep'),
      }));
    if (!mayLeave) return;
    onLeave?.();
    navigation.dispatch(data.action);
  });

  return function leaveSaved(leave = () => navigation.goBack()) {
    isSaved.current = true;
    leave();
  };
}
