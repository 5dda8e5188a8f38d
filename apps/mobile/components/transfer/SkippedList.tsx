import { SKIP_REASONS, type Skip, type SkipReason } from '@fourmost/core/import';
import { useState } from 'react';
import { useTranslation } from '../../hooks/useTranslation';
import { RowCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { LongList } from '../common/LongList';
import { Section } from '../common/Section';
import { Sheet } from '../common/Sheet';
import { excerpt } from './excerpt';

const EXAMPLES = 5;

/** What does not arrive as it was, by reason. A reason opens all of its cases. */
export function SkippedList({
  skipped,
  place,
}: {
  skipped: readonly Skip[];
  place: 'row' | 'card';
}) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<SkipReason>();
  const casesOf = (wanted: SkipReason) => skipped.filter(({ reason }) => reason === wanted);
  if (skipped.length === 0) return null;

  return (
    <Section title={t('transfer.skipped.title')}>
      <RowCard>
        {SKIP_REASONS.map((reason) => {
          const cases = casesOf(reason);
          return (
            cases.length > 0 && (
              <ListRow
                key={reason}
                title={`${t(`transfer.skipped.reasons.${reason}`)} (${cases.length})`}
                subtitle={excerpt(
                  cases
                    .slice(0, EXAMPLES)
                    .flatMap(({ text }) => text || [])
                    .join(' · '),
                )}
                onPress={() => setOpened(reason)}
              />
            )
          );
        })}
      </RowCard>
      {opened && (
        <Sheet
          title={t(`transfer.skipped.reasons.${opened}`)}
          scrolls={false}
          onClose={() => setOpened(undefined)}
        >
          <LongList
            items={casesOf(opened).map((skip, index) => ({ ...skip, id: String(index) }))}
            renderRow={({ row, text }) => (
              <ListRow
                title={excerpt(text)}
                value={row === null ? null : t(`transfer.skipped.${place}`, { row })}
              />
            )}
          />
        </Sheet>
      )}
    </Section>
  );
}
