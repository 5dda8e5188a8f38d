import { fitTitle, LIMITED_QUADRANTS } from '@fourmost/core';
import { nextInLine } from '@fourmost/core/tasks';
import { space } from '@fourmost/theme';
import Hourglass from '@lucide/icons/icons/hourglass';
import X from '@lucide/icons/icons/x';
import { StyleSheet } from 'react-native';
import { useToday } from '../../hooks/useDates';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTaskActions } from '../../hooks/useTaskActions';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootState } from '../../store/rootReducer';
import { selectRoom } from '../../store/selectors/records';
import { preferencesChanged } from '../../store/slices/preferencesSlice';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { View } from '../common/View';

function selectOffer(state: RootState) {
  const { today } = state.device;
  const open = LIMITED_QUADRANTS.filter(
    (quadrant) =>
      selectRoom(state, quadrant) > 0 && state.preferences.offersPutOff[quadrant] !== today,
  );
  return nextInLine(state.records.open.LATER, (quadrant) => open.includes(quadrant), today);
}

/** Offers a free place to the task that waits for it. Nothing moves by itself. */
export function WaitingOffer() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useToday();
  const { move } = useTaskActions();
  const putOff = useAppSelector((state) => state.preferences.offersPutOff);
  const task = useAppSelector(selectOffer);
  const quadrant = task?.waitingFor;
  if (!quadrant) return null;

  return (
    <Banner
      icon={Hourglass}
      color={quadrant}
      message={t('daily.offer.message', {
        quadrant: t(`common.quadrants.${quadrant}`),
        title: fitTitle(task.title, 40).title,
      })}
      trailing={
        <View style={styles.actions}>
          <Button
            variant="text"
            label={t('tasks.move')}
            about={task.title}
            onPress={() => move(task, quadrant)}
          />
          <IconButton
            icon={X}
            color={quadrant}
            label={t('daily.offer.putOff')}
            onPress={() =>
              dispatch(preferencesChanged({ offersPutOff: { ...putOff, [quadrant]: today } }))
            }
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', marginRight: -space.md } });
