import HardDrive from '@lucide/icons/icons/hard-drive';
import { useFeedback } from '../../hooks/useFeedback';
import { useAppDispatch } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { withEngine } from '../../store/engine';
import { Banner } from '../common/Banner';

export function UnreadableBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { confirm } = useFeedback();
  const title = t('sync.unreadable.title');

  async function explain() {
    const isGivenUp = await confirm({
      icon: HardDrive,
      color: 'danger',
      title,
      message: t('sync.unreadable.message'),
      confirmLabel: t('common.discard'),
    });
    if (isGivenUp) dispatch(withEngine((engine) => engine.discardUnreadable()));
  }

  return <Banner icon={HardDrive} color="danger" message={title} onPress={explain} />;
}
