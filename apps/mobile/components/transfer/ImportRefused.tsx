import type { FileRefusal } from '@fourmost/core/import';
import FileX from '@lucide/icons/icons/file-x';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../common/Button';
import { ImportFrame } from './ImportFrame';
import { Outcome } from './Outcome';

interface ImportRefusedProps {
  refusal?: FileRefusal;
  onPick(): void;
  onNameColumns?(): void;
}

export function ImportRefused({ refusal, onPick, onNameColumns }: ImportRefusedProps) {
  const { t } = useTranslation();
  return (
    <ImportFrame
      footer={
        <>
          {onNameColumns && (
            <Button
              variant="outline"
              label={t('transfer.columns.byHand')}
              onPress={onNameColumns}
            />
          )}
          <Button label={t('transfer.import.another')} onPress={onPick} />
        </>
      }
    >
      <Outcome
        icon={FileX}
        color="warning"
        title={t('transfer.import.refused')}
        message={t(`transfer.refusals.${refusal?.reason ?? 'unreadable'}`, { ...refusal?.details })}
      />
    </ImportFrame>
  );
}
