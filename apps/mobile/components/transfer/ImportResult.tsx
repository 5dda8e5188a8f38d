import CircleCheck from '@lucide/icons/icons/circle-check';
import CloudCheck from '@lucide/icons/icons/cloud-check';
import CloudOff from '@lucide/icons/icons/cloud-off';
import CloudUpload from '@lucide/icons/icons/cloud-upload';
import Hourglass from '@lucide/icons/icons/hourglass';
import TriangleAlert from '@lucide/icons/icons/triangle-exclamation-point';
import { useNavigation } from '@react-navigation/native';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { errorText } from '../../locales/errorText';
import type { RootState } from '../../store/rootReducer';
import type { ImportRun } from '../../store/slices/importSlice';
import { Banner } from '../common/Banner';
import { Button, ButtonRow } from '../common/Button';
import { countsText } from './countsText';
import { ImportFrame } from './ImportFrame';
import { Outcome } from './Outcome';

const DELIVERIES = {
  sent: { icon: CloudCheck, color: 'success' },
  sending: { icon: CloudUpload, color: 'primary' },
  offline: { icon: CloudOff, color: 'warning' },
  failed: { icon: TriangleAlert, color: 'danger' },
} as const;

function selectDelivery({ sync }: RootState) {
  if (sync.unsent > 0) return sync.link === 'reachable' ? 'sending' : 'offline';
  return sync.failures.length > 0 ? 'failed' : 'sent';
}

interface ImportResultProps {
  run: ImportRun;
  onPick(): void;
  onUndo(run: ImportRun): void;
}

export function ImportResult({ run, onPick, onUndo }: ImportResultProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const delivery = useAppSelector(selectDelivery);
  const { added, waiting, error } = run;
  const screen = added.task === 0 && added.contact > 0 ? 'Crm' : 'Matrix';

  return (
    <ImportFrame
      footer={
        <Button
          label={t(`transfer.import.open${screen}`)}
          onPress={() => navigation.navigate('Tabs', { screen }, { pop: true })}
        />
      }
    >
      {error ? (
        <Outcome
          icon={TriangleAlert}
          color="warning"
          title={t('transfer.import.stopped')}
          message={t('transfer.import.resume', { cause: errorText(t, error) })}
        />
      ) : (
        <Outcome
          icon={CircleCheck}
          color="success"
          title={t('transfer.import.done')}
          message={countsText(t, (entity) => added[entity])}
        />
      )}
      {waiting > 0 && (
        <Banner
          icon={Hourglass}
          color="muted"
          message={t('transfer.preview.waiting', { count: waiting })}
        />
      )}
      <Banner {...DELIVERIES[delivery]} message={t(`transfer.delivery.${delivery}`)} />
      <ButtonRow>
        <Button variant="outline" label={t('common.undo')} onPress={() => onUndo(run)} />
        <Button variant="outline" label={t('transfer.import.more')} onPress={onPick} />
      </ButtonRow>
    </ImportFrame>
  );
}
