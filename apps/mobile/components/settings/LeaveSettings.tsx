import LogOut from '@lucide/icons/icons/log-out';
import Trash from '@lucide/icons/icons/trash';
import { useFeedback } from '../../hooks/useFeedback';
import { useAppDispatch, useGetState } from '../../hooks/useStore';
import { useColors } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { failureText } from '../../locales/errorText';
import { deleteAccount, signOut } from '../../store/account';
import { RowCard } from '../common/Card';
import { DeleteRow } from '../common/DeleteRow';
import { ListRow } from '../common/ListRow';

export function LeaveSettings() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getState = useGetState();
  const { confirm, notify } = useFeedback();

  async function askToSignOut() {
    const { unsent, failures } = getState().sync;
    const count = unsent + failures.length;
    const isSure = await confirm({
      icon: LogOut,
      color: count > 0 ? 'danger' : 'primary',
      title: t('settings.signOut.question'),
      message: count > 0 ? t('settings.signOut.unsent', { count }) : t('settings.signOut.message'),
      confirmLabel: t('settings.signOut.title'),
    });
    if (isSure) await dispatch(signOut());
  }

  async function askToDelete() {
    const isSure = await confirm({
      icon: Trash,
      color: 'danger',
      title: t('settings.delete.question'),
      message: t('settings.delete.message'),
      confirmLabel: t('settings.delete.confirm'),
    });
    if (!isSure) return;
    await dispatch(deleteAccount()).catch((thrown) => notify({ message: failureText(t, thrown) }));
  }

  return (
    <RowCard style={{ borderColor: useColors().danger }}>
      <ListRow
        icon={LogOut}
        color="danger"
        title={t('settings.signOut.title')}
        trailing={null}
        onPress={askToSignOut}
      />
      <DeleteRow title={t('settings.delete.title')} onPress={askToDelete} />
    </RowCard>
  );
}
