import type { SignedInDevice } from '@fourmost/core';
import CloudOff from '@lucide/icons/icons/cloud-off';
import LogOut from '@lucide/icons/icons/log-out';
import MonitorSmartphone from '@lucide/icons/icons/monitor-smartphone';
import { useCallback, useEffect, useState } from 'react';
import { RowCard } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { IconBadge } from '../../components/common/IconBadge';
import { IconButton } from '../../components/common/IconButton';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';
import { Text } from '../../components/common/Text';
import { useDates } from '../../hooks/useDates';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { failureText } from '../../locales/errorText';

export default function DevicesScreen() {
  const { t } = useTranslation();
  const dates = useDates();
  const { auth } = useServices();
  const { notify } = useFeedback();
  const [{ devices, failure }, setOutcome] = useState<{
    devices?: SignedInDevice[];
    failure?: unknown;
  }>({});
  const nameOf = (device: SignedInDevice) => device.name ?? t('settings.devices.unnamed');

  const load = useCallback(
    () =>
      auth.listDevices().then(
        (devices) => setOutcome({ devices }),
        (failure) => setOutcome({ failure }),
      ),
    [auth],
  );
  useEffect(() => void load(), [load]);

  async function signOutDevice(device: SignedInDevice) {
    try {
      await auth.signOutDevice(device.id);
      notify({ message: t('settings.devices.signedOut', { name: nameOf(device) }) });
      await load();
    } catch (thrown) {
      notify({ message: failureText(t, thrown) });
    }
  }

  return (
    <Screen title={t('settings.devices.title')} width="form">
      {!devices && !failure && <Skeleton />}
      {!!failure && (
        <EmptyState
          icon={CloudOff}
          color="warning"
          title={t('settings.devices.failed')}
          message={failureText(t, failure)}
          action={{ label: t('common.retry'), onPress: load }}
        />
      )}
      {devices && (
        <>
          <RowCard>
            {devices.map((device) => (
              <ListRow
                key={device.id}
                leading={
                  <IconBadge
                    icon={MonitorSmartphone}
                    color={device.isCurrent ? 'success' : 'muted'}
                  />
                }
                title={nameOf(device)}
                subtitle={
                  device.isCurrent
                    ? t('settings.devices.current')
                    : t('settings.devices.lastUsed', { when: dates.moment(device.lastUsedAt) })
                }
                trailing={
                  !device.isCurrent && (
                    <IconButton
                      icon={LogOut}
                      color="danger"
                      label={`${t('settings.signOut.title')}, ${nameOf(device)}`}
                      onPress={() => signOutDevice(device)}
                    />
                  )
                }
              />
            ))}
          </RowCard>
          <Text variant="caption" color="muted">
            {t('settings.devices.hint')}
          </Text>
        </>
      )}
    </Screen>
  );
}
