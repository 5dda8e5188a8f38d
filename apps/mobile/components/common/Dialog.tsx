import { radius, space, type ColorName } from '@fourmost/theme';
import type { LucideIconData } from '@lucide/icons';
import type { ReactNode } from 'react';
import { useFieldInSight } from '../../hooks/useFieldInSight';
import { useLayout } from '../../hooks/useLayout';
import { themedStyles } from '../../hooks/useTheme';
import { IconBadge } from './IconBadge';
import { Overlay } from './Overlay';
import { Scrim } from './Scrim';
import { ScrollView } from './ScrollView';
import { Text } from './Text';
import { View } from './View';

interface DialogProps {
  icon: LucideIconData;
  color?: ColorName;
  title: string;
  onClose(): void;
  children: ReactNode;
  /** The answers. They stay in sight while a long text scrolls. */
  foot?: ReactNode;
}

/** Open for as long as it is mounted. For a plain question, use `useFeedback().confirm`. */
export function Dialog({ icon, color, title, onClose, children, foot }: DialogProps) {
  const fieldInSight = useFieldInSight();
  const styles = useStyles();
  const { isCramped } = useLayout();
  const gutters = isCramped && styles.narrowGutters;
  return (
    <Overlay label={title} onClose={onClose}>
      <Scrim onPress={onClose} />
      <View style={[styles.centre, gutters]}>
        <View style={styles.dialog}>
          <ScrollView
            {...fieldInSight}
            keyboardShouldPersistTaps="handled"
            style={styles.text}
            contentContainerStyle={[styles.content, gutters, !!foot && styles.aboveFoot]}
          >
            <View style={styles.head}>
              {!isCramped && <IconBadge icon={icon} color={color} size={44} />}
              <Text
                heading={2}
                variant={isCramped ? 'cardTitle' : 'dialogTitle'}
                style={styles.title}
              >
                {title}
              </Text>
            </View>
            {children}
          </ScrollView>
          {!!foot && <View style={[styles.foot, gutters]}>{foot}</View>}
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  centre: {
    position: 'relative',
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 420,
    maxHeight: '92%',
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderRadius: radius.dialog,
  },
  text: { flexGrow: 0 },
  foot: { padding: space.xl, paddingTop: space.sm },
  aboveFoot: { paddingBottom: space.sm },
  content: { gap: space.lg, padding: space.xl },
  narrowGutters: { paddingHorizontal: space.sm + 2 },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
}));
