import { rangesIn, type Terms } from '@fourmost/core/search';
import { fonts, tint } from '@fourmost/theme';
import type { ComponentProps } from 'react';
import { themedStyles } from '../../hooks/useTheme';
import { Span } from '../common/BareText';
import { Text } from '../common/Text';

interface MarkedTextProps extends ComponentProps<typeof Text> {
  terms?: Terms;
  children: string;
}

/** Text with the words that were searched for marked. */
export function MarkedText({ terms = [], children: text, ...rest }: MarkedTextProps) {
  const styles = useStyles();
  const ranges = rangesIn(text, terms);
  return (
    <Text {...rest}>
      {ranges.flatMap(([start, end], index) => [
        text.slice(ranges[index - 1]?.[1], start),
        <Span key={index} testID="match" style={styles.mark}>
          {text.slice(start, end)}
        </Span>,
      ])}
      {text.slice(ranges.at(-1)?.[1])}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  mark: {
    fontFamily: fonts.semibold,
    color: colors.primary,
    backgroundColor: tint(colors.primary),
  },
}));
