import { startTransition, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import Display, { AstRenderer, renderRules } from 'react-native-markdown-display';
import { View } from '../common/View';
import { markdownIt, pagesOf } from './parse';
import { rules } from './rules';
import { useMarkdownStyles } from './styles';

const PAGES_PER_STEP = 2;
const AREA_OF_A_LETTER = 160;

/** The top of a long text shows at once, and the rest follows without holding up a tap. */
export default function MarkdownPages({ children: text }: { children: string }) {
  const styles = useMarkdownStyles();
  const renderer = useMemo(() => new AstRenderer({ ...renderRules, ...rules }, styles), [styles]);
  const [steps, setSteps] = useState(1);
  const { width, height } = useWindowDimensions();
  // A windowful shows before the rest is parsed.
  const source = steps === 1 ? text.slice(0, (width * height) / AREA_OF_A_LETTER) : text;
  const pages = useMemo(() => pagesOf(source), [source]);
  const isWhole = source === text && steps * PAGES_PER_STEP >= pages.length;

  useEffect(() => {
    if (isWhole) return;
    const frame = requestAnimationFrame(() => startTransition(() => setSteps(steps + 1)));
    return () => cancelAnimationFrame(frame);
  }, [isWhole, steps]);

  return (
    <View style={styles.blocks}>
      {pages.slice(0, steps * PAGES_PER_STEP).map((page, index) => (
        <Display key={index} renderer={renderer} markdownit={markdownIt}>
          {/* The library takes parsed nodes too, though its types say only text. */}
          {page as unknown as ReactNode}
        </Display>
      ))}
    </View>
  );
}
