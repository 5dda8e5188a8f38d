import { size } from '@fourmost/theme';
import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { LayoutContext } from '../../hooks/useLayout';

/** Under this `textWidth`, two columns no longer hold a word each. */
const CRAMPED = 290;

export function LayoutProvider({ children }: { children: ReactNode }) {
  const { width, fontScale } = useWindowDimensions();
  const layout = useMemo(() => {
    const textWidth = width / fontScale;
    return { isWide: width >= size.wide, isCramped: textWidth < CRAMPED, textWidth };
  }, [fontScale, width]);
  return <LayoutContext value={layout}>{children}</LayoutContext>;
}
