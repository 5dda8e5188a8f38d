import { QUADRANTS } from '@fourmost/core';
import { countDueBy } from '@fourmost/core/tasks';
import BookCheck from '@lucide/icons/icons/book-check';
import CalendarClock from '@lucide/icons/icons/calendar-clock';
import ChartColumn from '@lucide/icons/icons/chart-column';
import EllipsisVertical from '@lucide/icons/icons/ellipsis-vertical';
import Search from '@lucide/icons/icons/search';
import { useNavigation } from '@react-navigation/native';
import { createSelector } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootState } from '../../store/rootReducer';
import { AssistantButton } from '../assistant/AssistantButton';
import { RowCard } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';

const selectDueCount = createSelector(
  [(state: RootState) => state.records.open, (state: RootState) => state.device.today],
  (open, today) => QUADRANTS.reduce((sum, quadrant) => sum + countDueBy(open[quadrant], today), 0),
);

export function MatrixActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dueCount = useAppSelector(selectDueCount);
  const [isMenuOpen, setMenuOpen] = useState(false);

  function open(screen: 'Insights' | 'Logbook') {
    setMenuOpen(false);
    navigation.navigate(screen);
  }

  return (
    <>
      <IconButton
        icon={Search}
        label={t('search.title')}
        onPress={() => navigation.navigate('Search')}
      />
      <IconButton
        icon={CalendarClock}
        count={dueCount}
        label={dueCount > 0 ? t('daily.due.button', { count: dueCount }) : t('daily.due.title')}
        onPress={() => navigation.navigate('Due')}
      />
      <AssistantButton />
      <IconButton
        icon={EllipsisVertical}
        label={t('matrix.menu')}
        onPress={() => setMenuOpen(true)}
      />
      {isMenuOpen && (
        <Sheet title={t('matrix.menu')} onClose={() => setMenuOpen(false)}>
          <RowCard>
            <ListRow
              icon={ChartColumn}
              title={t('insights.title')}
              onPress={() => open('Insights')}
            />
            <ListRow
              icon={BookCheck}
              title={t('matrix.logbook.title')}
              onPress={() => open('Logbook')}
            />
          </RowCard>
        </Sheet>
      )}
    </>
  );
}
