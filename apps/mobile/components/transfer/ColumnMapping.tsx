import {
  ROLES,
  SHEET_KINDS,
  filledColumns,
  guessRoles,
  laidOut,
  withRole,
  type Layout,
  type Table,
} from '@fourmost/core/import';
import { useState } from 'react';
import { useTranslation } from '../../hooks/useTranslation';
import { RowCard } from '../common/Card';
import { Chip, ChipRow } from '../common/Chip';
import { ListRow, OptionRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { Sheet } from '../common/Sheet';
import { SwitchRow } from '../common/SwitchRow';
import { excerpt } from './excerpt';

interface ColumnMappingProps {
  table: Table;
  layout: Layout;
  onChange(layout: Layout): void;
}

/** A spreadsheet's columns and what each is read as, open to correction. */
export function ColumnMapping({ table, layout, onChange }: ColumnMappingProps) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<{ column: number; name: string }>();
  const roleName = (role?: Layout['roles'][number]) => t(`transfer.roles.${role ?? 'none'}`);

  return (
    <Section title={t('transfer.columns.title')}>
      <ChipRow>
        {SHEET_KINDS.map((kind) => (
          <Chip
            key={kind}
            label={t(`transfer.columns.${kind}`)}
            selected={kind === layout.kind}
            onPress={() =>
              kind !== layout.kind &&
              onChange({ ...layout, kind, roles: guessRoles(kind, table.header.cells) })
            }
          />
        ))}
      </ChipRow>
      <RowCard>
        {filledColumns(laidOut(table, layout)).map(({ column, label, sample }) => {
          const name = excerpt(label) || t('transfer.columns.numbered', { number: column + 1 });
          return (
            <ListRow
              key={column}
              title={name}
              subtitle={excerpt(sample)}
              value={roleName(layout.roles[column])}
              onPress={() => setOpened({ column, name })}
            />
          );
        })}
        <SwitchRow
          title={t('transfer.columns.hasHeader')}
          isOn={layout.hasHeader}
          onChange={(hasHeader) => onChange({ ...layout, hasHeader })}
        />
      </RowCard>
      {opened && (
        <Sheet
          title={t('transfer.columns.readAs', { name: opened.name })}
          onClose={() => setOpened(undefined)}
        >
          <RowCard role="radiogroup" aria-label={opened.name}>
            {[null, ...ROLES[layout.kind]].map((role) => (
              <OptionRow
                key={role ?? 'none'}
                title={roleName(role)}
                selected={role === layout.roles[opened.column]}
                onPress={() => {
                  setOpened(undefined);
                  onChange(withRole(layout, opened.column, role));
                }}
              />
            ))}
          </RowCard>
        </Sheet>
      )}
    </Section>
  );
}
