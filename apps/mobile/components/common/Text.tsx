import { typography, type ColorName, type TextVariant } from '@fourmost/theme';
import { StyleSheet, type TextStyle } from 'react-native';
import { themedStyles } from '../../hooks/useTheme';
import { BareText, type BareTextProps } from './BareText';

interface Props extends BareTextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
  /** Takes the rest of its row and wraps in it. */
  fills?: boolean;
  /** Makes it a heading. A screen's title is 1. */
  heading?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  fills,
  heading,
  style,
  ...rest
}: Props) {
  const inks = useInks();
  return (
    <BareText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      style={[
        styles[variant],
        inks[color],
        centered && styles.centered,
        fills && styles.fills,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  centered: { textAlign: 'center' },
  fills: { flex: 1, minWidth: 0 },
});

const useInks = themedStyles(
  (colors) =>
    Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])) as Record<
      ColorName,
      TextStyle
    >,
);
