import { radius, type ColorName } from '@fourmost/theme';
import type { LucideIconData } from '@lucide/icons';
import { StyleSheet } from 'react-native';
import { useColors } from '../../hooks/useTheme';
import { Icon } from '../common/Icon';
import { View } from '../common/View';

/** A tick box, filled while it has a `mark`. Round ones finish a task; square ones do not. */
export function Ring({
  color,
  mark,
  square,
}: {
  color: ColorName;
  mark: LucideIconData | false;
  square?: boolean;
}) {
  const ink = useColors()[color];
  return (
    <View
      style={[
        styles.ring,
        square && styles.square,
        { borderColor: ink },
        mark && { backgroundColor: ink },
      ]}
    >
      {mark && <Icon icon={mark} size={12} color="card" />}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 19,
    height: 19,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radius.round,
  },
  square: { borderRadius: 5 },
});
