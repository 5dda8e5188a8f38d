import { radius, size, space, tint, type ColorName } from '@fourmost/theme';
import type { LucideIconData } from '@lucide/icons';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useColors } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { View } from './View';

interface BannerProps {
  icon: LucideIconData;
  message: string;
  color?: ColorName;
  /** Makes the whole banner a button. */
  onPress?(): void;
  /** Buttons of its own, for a banner without `onPress`. */
  trailing?: ReactNode;
}

export function Banner({ icon, message, color = 'primary', onPress, trailing }: BannerProps) {
  const { isCramped } = useLayout();
  const style = [styles.banner, { backgroundColor: tint(useColors()[color]) }];
  const content = (
    <>
      {!isCramped && <Icon icon={icon} color={color} />}
      <Text variant={onPress ? 'bodyStrong' : 'row'} color={color} fills style={styles.message}>
        {message}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable label={message} onPress={onPress} style={style}>
      {content}
      <Icon icon={ChevronRight} color={color} />
    </Touchable>
  ) : (
    <View role={color === 'danger' ? 'alert' : 'status'} style={style}>
      {content}
      {!!trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: size.touch,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
  },
  // Room for a long word. Buttons move to a line of their own first.
  message: { minWidth: 112, paddingVertical: space.sm },
  trailing: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginLeft: 'auto',
  },
});
