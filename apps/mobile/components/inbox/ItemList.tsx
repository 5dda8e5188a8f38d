import type { Day } from '@fourmost/core';
import {
  eventsAfter,
  eventsOn,
  mergeEvents,
  mergeMail,
  weekOf,
  type InboxItem,
} from '@fourmost/core/inbox';
import { space } from '@fourmost/theme';
import { useMemo, useState } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { useDates } from '../../hooks/useDates';
import { useHistory } from '../../hooks/useRecords';
import { useColors } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import type { Connection } from '../../services/inbox/connection';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { LongList } from '../common/LongList';
import { View } from '../common/View';
import { EventRow } from './EventRow';
import { FetchStatus } from './FetchStatus';
import { InboxBanners } from './InboxBanners';
import { MailRow } from './MailRow';
import { WeekStrip } from './WeekStrip';

/** So that a full week does not push the mail out of sight. */
const LATER_AT_FIRST = 2;

type Entry = InboxItem | { kind: 'note'; id: 'noEvents' | 'noMail' } | { kind: 'fold'; id: 'fold' };

interface Row {
  id: string;
  heading: string;
  entry: Entry;
}

const under = (heading: string, entries: Entry[]): Row[] =>
  entries.map((entry) => ({ id: entry.id, heading, entry }));

const orNote = (items: InboxItem[], id: 'noEvents' | 'noMail'): Entry[] =>
  items.length > 0 ? items : [{ kind: 'note', id }];

interface ItemListProps {
  connections: Connection[];
  isRefreshing: boolean;
  onRefresh(): void;
}

/** One list over all accounts: the chosen day, the rest of the week, and recent mail. */
export function ItemList({ connections, isRefreshing, onRefresh }: ItemListProps) {
  useHistory();
  const { t } = useTranslation();
  const dates = useDates();
  const { primary } = useColors();
  const [picked, pick] = useState<Day | null>(null);
  const [isUnfolded, setUnfolded] = useState(false);
  const mail = useMemo(() => mergeMail(connections), [connections]);
  const events = useMemo(() => mergeEvents(connections), [connections]);

  const day = weekOf(dates.today).find((weekday) => weekday === picked) ?? dates.today;
  const later = eventsAfter(events, day);
  const foldedCount = later.events.length - LATER_AT_FIRST;
  const hasFetched = (scope: Connection['scopes'][number]) =>
    connections.some(({ fetchedAt, scopes }) => fetchedAt && scopes.includes(scope));
  const eventRows = [
    ...under(dates.long(day), orNote(eventsOn(events, day), 'noEvents')),
    ...under(t(`inbox.${later.week}`), [
      ...later.events.slice(0, isUnfolded ? undefined : LATER_AT_FIRST),
      ...(foldedCount > 0 ? [{ kind: 'fold', id: 'fold' } as const] : []),
    ]),
  ];
  const mailRows = under(t('inbox.recentMail'), orNote(mail, 'noMail'));
  const rows = [hasFetched('calendar') ? eventRows : [], hasFetched('mail') ? mailRows : []].flat();

  function renderRow({ entry }: Row) {
    if (entry.kind === 'mail') return <MailRow mail={entry} />;
    if (entry.kind === 'event') return <EventRow event={entry} day={day} />;
    if (entry.kind === 'note') return <ListRow color="muted" title={t(`inbox.${entry.id}`)} />;
    const label = isUnfolded ? t('inbox.showFewer') : t('inbox.showMore', { count: foldedCount });
    return <Button variant="text" label={label} onPress={() => setUnfolded(!isUnfolded)} />;
  }

  return (
    <LongList
      items={rows}
      headingOf={(row) => row.heading}
      renderRow={renderRow}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={onRefresh}
          tintColor={primary}
          colors={[primary]}
        />
      }
      header={
        <View style={styles.head}>
          <InboxBanners connections={connections} />
          {hasFetched('calendar') && (
            <WeekStrip
              chosen={day}
              events={events}
              // Choosing today keeps the list on today past midnight.
              onChoose={(chosen) => pick(chosen === dates.today ? null : chosen)}
            />
          )}
        </View>
      }
      footer={<FetchStatus connections={connections} />}
    />
  );
}

const styles = StyleSheet.create({ head: { gap: space.sm, paddingTop: space.md } });
