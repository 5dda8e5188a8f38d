import {
  namesRows,
  planImport,
  type DateOrder,
  type ImportPlan,
  type Source,
} from '@fourmost/core/import';
import CircleCheck from '@lucide/icons/icons/circle-check';
import Columns from '@lucide/icons/icons/columns-3';
import FolderOpen from '@lucide/icons/icons/folder-open';
import Lock from '@lucide/icons/icons/lock';
import { useMemo, useState } from 'react';
import { usePro } from '../../hooks/usePro';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { selectAccountData } from '../../store/selectors/accountData';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { RowCard } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { ColumnMapping } from './ColumnMapping';
import { DateOrderQuestion } from './DateOrderQuestion';
import { FormatBadge } from './FormatBadge';
import { ImportFrame, ImportLoading } from './ImportFrame';
import { PlanSummary } from './PlanSummary';
import { SkippedList } from './SkippedList';
import { useReading } from './useReading';

interface ImportPreviewProps {
  source: Source;
  onCorrect(source: Source): void;
  onPick(): void;
  onConfirm(plan: ImportPlan): void;
}

export function ImportPreview({ source, onCorrect, onPick, onConfirm }: ImportPreviewProps) {
  const { t } = useTranslation();
  const { requirePro } = usePro();
  const account = useAppSelector(selectAccountData);
  const [dateOrder, setDateOrder] = useState<DateOrder>();
  const { reading, isCurrent } = useReading(source, dateOrder);
  const plan = useMemo(() => reading && planImport(reading, account), [reading, account]);
  if (!reading || !plan) return <ImportLoading />;

  const addsAny = plan.intents.length > 0;
  const needsPro = plan.skipped.some(({ reason }) => reason === 'needsPro');
  const needsColumn = source.format === 'sheet' && !source.layout.roles.some(namesRows);
  const needsAnswer = !!reading.dateQuestion && !dateOrder;
  const upgrade = () => requirePro('crm');

  const mainAction = () => {
    if (addsAny || needsColumn || needsAnswer) {
      const label = t(
        source.format === 'backup' ? 'transfer.preview.restore' : 'transfer.preview.confirm',
      );
      return { label, disabled: needsColumn || needsAnswer, onPress: () => onConfirm(plan) };
    }
    return needsPro
      ? { label: t('transfer.preview.getPro'), onPress: upgrade }
      : { label: t('transfer.import.another'), onPress: onPick };
  };

  return (
    <ImportFrame footer={<Button {...mainAction()} busy={!isCurrent} />}>
      <RowCard>
        <ListRow
          leading={<FormatBadge format={source.format} />}
          title={source.name}
          subtitle={t(`transfer.formats.${source.format}.name`)}
          trailing={
            <IconButton
              icon={FolderOpen}
              label={t('transfer.preview.changeFile')}
              onPress={onPick}
            />
          }
        />
      </RowCard>
      {needsPro && (
        <Banner icon={Lock} message={t('transfer.preview.needsPro')} onPress={upgrade} />
      )}
      {needsColumn && (
        <Banner icon={Columns} message={t(`transfer.columns.needed.${source.layout.kind}`)} />
      )}
      {reading.dateQuestion && (
        <DateOrderQuestion
          question={reading.dateQuestion}
          answer={dateOrder}
          onAnswer={setDateOrder}
        />
      )}
      {!needsColumn && !needsAnswer && (
        <>
          {addsAny && <PlanSummary plan={plan} />}
          {!addsAny && !needsPro && (
            <Banner icon={CircleCheck} color="success" message={t('transfer.preview.nothingNew')} />
          )}
          <SkippedList skipped={plan.skipped} place={source.format === 'vcard' ? 'card' : 'row'} />
        </>
      )}
      {source.format === 'sheet' && (
        <ColumnMapping
          table={source.table}
          layout={source.layout}
          onChange={(layout) => onCorrect({ ...source, layout })}
        />
      )}
    </ImportFrame>
  );
}
