import { MAX_MEGABYTES, MAX_ROWS, type Source } from '@fourmost/core/import';
import FolderOpen from '@lucide/icons/icons/folder-open';
import RotateCcw from '@lucide/icons/icons/rotate-ccw';
import { useTranslation } from '../../hooks/useTranslation';
import type { ImportRun } from '../../store/slices/importSlice';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { RowCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { FormatBadge } from './FormatBadge';
import { FORMAT_ICONS } from './formatIcons';
import { ImportFrame } from './ImportFrame';

const FORMATS = Object.keys(FORMAT_ICONS) as Source['format'][];

interface ImportStartProps {
  lastRun: ImportRun | null;
  onPick(): void;
  onUndo(run: ImportRun): void;
}

export function ImportStart({ lastRun, onPick, onUndo }: ImportStartProps) {
  const { t } = useTranslation();
  return (
    <ImportFrame
      footer={<Button icon={FolderOpen} label={t('transfer.import.choose')} onPress={onPick} />}
    >
      {lastRun && (
        <Banner
          icon={RotateCcw}
          message={t('transfer.import.last', { name: lastRun.fileName })}
          trailing={
            <Button variant="text" label={t('common.undo')} onPress={() => onUndo(lastRun)} />
          }
        />
      )}
      <Text color="muted">{t('transfer.import.intro')}</Text>
      <Section title={t('transfer.import.from')}>
        <RowCard>
          {FORMATS.map((format) => (
            <ListRow
              key={format}
              leading={<FormatBadge format={format} />}
              title={t(`transfer.formats.${format}.name`)}
              subtitle={t(`transfer.formats.${format}.how`)}
              onPress={onPick}
            />
          ))}
        </RowCard>
      </Section>
      <Text variant="caption" color="muted">
        {t('transfer.import.limits', { megabytes: MAX_MEGABYTES, rows: MAX_ROWS })}
      </Text>
    </ImportFrame>
  );
}
