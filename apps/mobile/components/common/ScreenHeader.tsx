import { size, space } from '@fourmost/theme';
import ArrowLeft from '@lucide/icons/icons/arrow-left';
import X from '@lucide/icons/icons/x';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/useLayout';
import { usePlacement } from '../../hooks/usePlacement';
import { themedStyles } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { View } from './View';

export interface ScreenHeaderProps {
  title: string;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /** The way out. By default a tab has none, a panel closes and any other screen goes back. */
  exit?: 'back' | 'close' | 'none';
}

const EXITS = {
  tab: 'none',
  railTab: 'none',
  stacked: 'back',
  pane: 'back',
  panel: 'close',
} as const;

export function ScreenHeader({ title, actions, exit }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const { isCramped } = useLayout();
  const usual = EXITS[usePlacement()];
  const way = exit ?? usual;

  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <View style={[styles.start, isCramped && styles.low]}>
        {way !== 'none' && (
          <IconButton
            icon={way === 'back' ? ArrowLeft : X}
            label={t(`common.${way}`)}
            onPress={navigation.goBack}
          />
        )}
        <Text
          heading={1}
          fills
          variant={isCramped ? 'cardTitle' : 'screenTitle'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingHorizontal: space.xs + 2,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  start: { flex: 1, minWidth: 128, minHeight: 64, flexDirection: 'row', alignItems: 'center' },
  low: { minHeight: size.touch },
  title: { paddingLeft: space.sm + 2 },
  actions: { flexDirection: 'row', alignItems: 'center' },
}));
