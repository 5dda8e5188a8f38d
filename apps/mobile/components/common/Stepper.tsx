import { space } from '@fourmost/theme';
import Minus from '@lucide/icons/icons/minus';
import Plus from '@lucide/icons/icons/plus';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { View } from './View';

interface StepperProps {
  value: number;
  min: number;
  max: number;
  /** The value in words. */
  text: string;
  lessLabel: string;
  moreLabel: string;
  onChange(value: number): void;
}

export function Stepper({ value, min, max, text, lessLabel, moreLabel, onChange }: StepperProps) {
  const { isCramped } = useLayout();
  const words = (
    <Text
      variant="cardTitle"
      centered
      fills={!isCramped}
      aria-live="polite"
      style={isCramped && styles.ownLine}
    >
      {text}
    </Text>
  );
  return (
    <View style={styles.stepper}>
      {isCramped && words}
      <IconButton
        outlined
        icon={Minus}
        label={lessLabel}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      {!isCramped && words}
      <IconButton
        outlined
        icon={Plus}
        label={moreLabel}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: space.xs,
  },
  ownLine: { width: '100%' },
});
