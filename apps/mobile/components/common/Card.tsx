import { radius, space } from '@fourmost/theme';
import { Children } from 'react';
import { themedStyles } from '../../hooks/useTheme';
import { View, type ViewProps } from './View';

/** Padded, for free content. */
export function Card({ style, ...rest }: ViewProps) {
  const styles = useStyles();
  return <View {...rest} style={[styles.card, styles.padded, style]} />;
}

/** Edge to edge, with a line between its rows. */
export function RowCard({ style, children, ...rest }: ViewProps) {
  const styles = useStyles();
  return (
    <View {...rest} style={[styles.card, style]}>
      {/* Every row has a line above it, and the first one is tucked under the card's edge. */}
      <View style={styles.tucked}>
        {Children.map(children, (row) => (row ? <View style={styles.divided}>{row}</View> : null))}
      </View>
    </View>
  );
}

/** One row of a long list that looks like a `RowCard` but is drawn row by row. */
export function CardSlice({
  isFirst,
  isLast,
  style,
  ...rest
}: ViewProps & { isFirst: boolean; isLast: boolean }) {
  const styles = useStyles();
  return (
    <View
      {...rest}
      style={[
        styles.card,
        !isFirst && styles.continued,
        !isLast && styles.continuing,
        !isFirst && !isLast && styles.cornerless,
        style,
      ]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  padded: { padding: space.lg, gap: space.md },
  tucked: { marginTop: -1 },
  divided: { borderTopWidth: 1, borderColor: colors.divider },
  continued: { borderTopLeftRadius: 0, borderTopRightRadius: 0, borderTopColor: colors.divider },
  cornerless: { overflow: 'visible' },
  continuing: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0, borderBottomWidth: 0 },
}));
