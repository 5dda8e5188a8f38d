import { radius, space } from '@fourmost/theme';
import X from '@lucide/icons/icons/x';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFieldInSight } from '../../hooks/useFieldInSight';
import { useLayout } from '../../hooks/useLayout';
import { themedStyles } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Scrim } from './Scrim';
import { ScrollView } from './ScrollView';
import { Text } from './Text';
import { View } from './View';

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** False for content that scrolls and pads itself. The sheet is then as tall as it may be. */
  scrolls?: boolean;
}

/** Choices at the foot of a phone, or in the middle of a wide window. Open while mounted. */
export function Sheet({ title, onClose, children, scrolls = true }: SheetProps) {
  const fieldInSight = useFieldInSight();
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { isWide, isCramped } = useLayout();

  return (
    <Overlay label={title} onClose={onClose}>
      <Scrim onPress={onClose} />
      <View style={[styles.stage, { paddingTop: top }, isWide && styles.wideStage]}>
        <View
          style={[
            styles.sheet,
            isWide ? styles.floating : { paddingBottom: bottom },
            !scrolls && styles.tall,
          ]}
        >
          <View style={styles.head}>
            <Text
              heading={2}
              variant={isCramped ? 'cardTitle' : 'dialogTitle'}
              fills
              numberOfLines={3}
            >
              {title}
            </Text>
            <IconButton icon={X} color="muted" label={t('common.close')} onPress={onClose} />
          </View>
          {scrolls ? (
            <ScrollView
              {...fieldInSight}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, isCramped && styles.narrowGutters]}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: {
    position: 'relative',
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  wideStage: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 480,
    maxHeight: '88%',
    overflow: 'hidden',
    backgroundColor: colors.page,
    borderTopLeftRadius: radius.pill,
    borderTopRightRadius: radius.pill,
  },
  floating: { borderRadius: radius.pill },
  tall: { height: 640 },
  head: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.lg },
  content: { gap: space.md, padding: space.lg, paddingTop: 0 },
  narrowGutters: { paddingHorizontal: space.sm },
}));
