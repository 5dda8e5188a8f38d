import { QUADRANTS, type Quadrant } from '@fourmost/core';
import { radius } from '@fourmost/theme';
import { useSlots } from '../../hooks/useRecords';
import { themedStyles } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { Sheet } from '../common/Sheet';
import { slotsText } from '../common/SlotMeter';
import { Touchable } from '../common/Touchable';
import { QuadrantGauge } from './QuadrantGauge';

function Choice({
  quadrant,
  isCurrent,
  onPress,
}: {
  quadrant: Quadrant;
  isCurrent: boolean;
  onPress(): void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { count, limit } = useSlots(quadrant);
  const name = t(`common.quadrants.${quadrant}`);
  return (
    <Touchable
      role="radio"
      aria-checked={isCurrent}
      label={`${name} ${slotsText(count, limit)}`}
      onPress={onPress}
      style={[styles.choice, isCurrent && styles.current]}
    >
      <QuadrantGauge
        quadrant={quadrant}
        title={name}
        caption={t(`common.quadrantMeanings.${quadrant}`)}
      />
    </Touchable>
  );
}

interface MoveSheetProps {
  current: Quadrant;
  /** Called after `onClose`, and only for another quadrant than `current`. */
  onPick(quadrant: Quadrant): void;
  onClose(): void;
}

export function MoveSheet({ current, onPick, onClose }: MoveSheetProps) {
  const { t } = useTranslation();
  function pick(quadrant: Quadrant) {
    onClose();
    if (quadrant !== current) onPick(quadrant);
  }
  return (
    <Sheet title={t('tasks.moveTo')} onClose={onClose}>
      {QUADRANTS.map((quadrant) => (
        <Choice
          key={quadrant}
          quadrant={quadrant}
          isCurrent={quadrant === current}
          onPress={() => pick(quadrant)}
        />
      ))}
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  choice: { borderRadius: radius.card },
  current: { borderWidth: 2, borderColor: colors.primary, borderRadius: radius.card + 2 },
}));
