import FilePen from '@lucide/icons/icons/file-pen';
import { useNavigation, type NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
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

  const guard = useEffectEvent(async (action: NavigationAction, stay: () => void) => {
    if (isSaved.current) return onLeave?.();
    stay();
    const isDiscarded = await confirm({
      icon: FilePen,
      color: 'danger',
      title: t('common.draft.title'),
      message: t('common.draft.message'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.draft.keep'),
    });
    if (!isDiscarded) return;
    onLeave?.();
    navigation.dispatch(action);
  });

  // `usePreventRemove` would also draw the navigators again, which only a native stack needs.
  useEffect(() => {
    if (!hasDraft) return;
    return navigation.addListener('beforeRemove', (event) => {
      void guard(event.data.action, () => event.preventDefault());
    });
  }, [hasDraft, navigation]);

  return function leaveSaved(leave = () => navigation.goBack()) {
    isSaved.current = true;
    leave();
  };
}
