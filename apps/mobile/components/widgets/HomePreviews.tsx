import type { WidgetSnapshot } from '@fourmost/core/widgets';
import { radius, space } from '@fourmost/theme';
import Plus from '@lucide/icons/icons/plus';
import type { ReactNode } from 'react';
import { useLayout } from '../../hooks/useLayout';
import { themedStyles } from '../../hooks/useTheme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { View } from '../common/View';
import { PreviewTile } from './PreviewTile';

interface PreviewProps {
  snapshot: WidgetSnapshot;
  isSmall?: boolean;
}

function Frame({ snapshot, isSmall, children }: PreviewProps & { children: ReactNode }) {
  const styles = useStyles();
  const { notice, savedLabel, savedShort } = snapshot;
  return (
    <View style={[styles.frame, isSmall && styles.small]}>
      {notice ? (
        <View style={styles.notice}>
          <Text variant="cardTitle">{notice.title}</Text>
          <Text variant="label">{notice.message}</Text>
        </View>
      ) : (
        <View style={styles.grid}>{children}</View>
      )}
      <View style={styles.foot}>
        <Text variant="micro" color="muted" fills>
          {isSmall ? savedShort : savedLabel}
        </Text>
        {!isSmall && <Icon icon={Plus} size={16} color="primary" />}
      </View>
    </View>
  );
}

export function MatrixPreview({ snapshot, isSmall }: PreviewProps) {
  const styles = useStyles();
  const { isCramped } = useLayout();
  return (
    <Frame snapshot={snapshot} isSmall={isSmall}>
      {snapshot.quadrants.map((quadrant) => (
        <View key={quadrant.id} style={[styles.cell, !isCramped && styles.half]}>
          <PreviewTile quadrant={quadrant} shows={isSmall ? 'count' : 'titles'} />
        </View>
      ))}
    </Frame>
  );
}

export function TasksPreview({ snapshot }: PreviewProps) {
  const styles = useStyles();
  const { isCramped } = useLayout();
  const [listed, ...others] = snapshot.quadrants;
  return (
    <Frame snapshot={snapshot}>
      <View style={[styles.cell, !isCramped && styles.list]}>
        {listed && <PreviewTile quadrant={listed} shows="titlesAndDates" />}
      </View>
      <View style={[styles.cell, !isCramped && styles.beside]}>
        {others.map((quadrant) => (
          <PreviewTile key={quadrant.id} quadrant={quadrant} shows="head" />
        ))}
      </View>
    </Frame>
  );
}

const GAP = 6;

const useStyles = themedStyles((colors) => ({
  frame: {
    width: '100%',
    maxWidth: 360,
    padding: GAP,
    backgroundColor: colors.card,
    borderRadius: radius.pill,
  },
  small: { maxWidth: 210 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '100%', gap: GAP, padding: GAP / 2 },
  half: { width: '50%' },
  list: { flex: 1 },
  beside: { width: 132 },
  notice: { minHeight: 96, justifyContent: 'center', paddingHorizontal: space.md },
  foot: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.md,
    paddingVertical: 2,
  },
}));
