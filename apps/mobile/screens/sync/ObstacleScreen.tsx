import AppWindow from '@lucide/icons/icons/app-window';
import HardDrive from '@lucide/icons/icons/hard-drive';
import { hide as hideSplash } from 'expo-splash-screen';
import { useState } from 'react';
import { Modal } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState';
import { ScrollView } from '../../components/common/ScrollView';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { themedStyles } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { restoreAccount } from '../../store/account';

function OtherTab() {
  const { t } = useTranslation();
  const { tabLock } = useServices();
  const [busy, setBusy] = useState(false);

  function takeOver() {
    setBusy(true);
    tabLock.demand();
  }

  return (
    <EmptyState
      icon={AppWindow}
      title={t('sync.obstacles.otherTab.title')}
      message={t('sync.obstacles.otherTab.message')}
      action={{ label: t('sync.obstacles.otherTab.use'), busy, onPress: takeOver }}
    />
  );
}

function UnreadableStorage() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <EmptyState
      icon={HardDrive}
      color="danger"
      title={t('sync.obstacles.storage.title')}
      message={t('sync.obstacles.storage.message')}
      action={{ label: t('common.retry'), onPress: () => void dispatch(restoreAccount()) }}
    />
  );
}

/**
 * Says why the account cannot be used here. It covers the app instead of replacing it, so that an
 * open form is still there afterwards.
 */
export function ObstacleScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const obstacle = useAppSelector((state) => state.session.obstacle);
  if (!obstacle) return null;
  return (
    <Modal transparent aria-label={t(`sync.obstacles.${obstacle}.title`)} onShow={hideSplash}>
      <ScrollView contentContainerStyle={styles.page}>
        {obstacle === 'otherTab' ? <OtherTab /> : <UnreadableStorage />}
      </ScrollView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flexGrow: 1, backgroundColor: colors.page },
}));
