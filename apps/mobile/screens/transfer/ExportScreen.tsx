import type { ItemEntity } from '@fourmost/core';
import { writeBackup, writeContactsCsv, writeTasksCsv } from '@fourmost/core/export';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';
import { countsText } from '../../components/transfer/countsText';
import { ExportCard } from '../../components/transfer/ExportCard';
import { FORMAT_ICONS } from '../../components/transfer/formatIcons';
import { useToday } from '../../hooks/useDates';
import { useHistory } from '../../hooks/useRecords';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { selectAccountData } from '../../store/selectors/accountData';

export default function ExportScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const hasEverything = useHistory();
  const account = useAppSelector(selectAccountData);
  const countOf = (only?: ItemEntity) =>
    countsText(t, (entity) => (entity === (only ?? entity) ? account[entity].length : 0));
  const csv = (name: string, text: string) => ({
    name: `fourmost-${name}-${today}.csv`,
    mimeType: 'text/csv',
    text,
  });
  const backup = () => ({
    name: `fourmost-backup-${today}.json`,
    mimeType: 'application/json',
    text: writeBackup(account, new Date()),
  });

  return (
    <Screen title={t('transfer.export.title')} width="form">
      {hasEverything ? (
        <>
          <ExportCard kind="backup" {...FORMAT_ICONS.backup} contents={countOf()} write={backup} />
          <ExportCard
            kind="tasks"
            {...FORMAT_ICONS.sheet}
            contents={countOf('task')}
            write={() => csv('tasks', writeTasksCsv(account))}
          />
          <ExportCard
            kind="contacts"
            {...FORMAT_ICONS.vcard}
            contents={countOf('contact')}
            write={() => csv('contacts', writeContactsCsv(account))}
          />
        </>
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
