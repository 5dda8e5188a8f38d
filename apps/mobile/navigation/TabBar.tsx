import { radius, size, space, tint } from '@fourmost/theme';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandMark } from '../components/common/BrandMark';
import { Icon } from '../components/common/Icon';
import { Text } from '../components/common/Text';
import { Touchable } from '../components/common/Touchable';
import { View } from '../components/common/View';
import { useLayout } from '../hooks/useLayout';
import { themedStyles } from '../hooks/useTheme';
import { useTranslation } from '../hooks/useTranslation';
import type { TabName } from './params';
import { TABS } from './tabs';

interface TabBarProps {
  current: string | undefined;
  onSelect(name: TabName): void;
  /** Stands at the side of a wide window. */
  isRail?: boolean;
}

export function TabBar({ current, onSelect, isRail = false }: TabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { isCramped } = useLayout();

  return (
    <View
      role="navigation"
      style={
        isRail
          ? [styles.rail, { paddingTop: top + space.md }]
          : [styles.bar, { paddingBottom: bottom }]
      }
    >
      {isRail && <BrandMark size={40} />}
      <View role="tablist" style={isRail ? styles.railTabs : styles.barTabs}>
        {Object.entries(TABS).map(([name, { icon, label }]) => {
          const isCurrent = name === current;
          const color = isCurrent ? 'primary' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              label={t(label)}
              aria-selected={isCurrent}
              onPress={() => onSelect(name as TabName)}
              style={[styles.tab, isRail ? isCurrent && styles.currentInRail : styles.inBar]}
            >
              <Icon icon={icon} size={22} color={color} />
              {!isCramped && (
                <Text variant="tab" color={color} maxFontSizeMultiplier={1.15} numberOfLines={1}>
                  {t(label)}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.border },
  barTabs: { flexDirection: 'row' },
  rail: {
    width: 104,
    alignItems: 'center',
    gap: space.xxl,
    backgroundColor: colors.card,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
  railTabs: { alignSelf: 'stretch', gap: space.xs, paddingHorizontal: space.sm },
  tab: {
    minHeight: size.touch + space.lg,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.card,
  },
  inBar: { flexGrow: 1 },
  currentInRail: { backgroundColor: tint(colors.primary) },
}));
