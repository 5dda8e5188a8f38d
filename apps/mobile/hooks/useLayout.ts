import { size } from '@fourmost/theme';
import { useWindowDimensions } from 'react-native';

/** Under this `textWidth`, two columns no longer hold a word each. */
const CRAMPED = 290;

export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  /** The window's width, measured in normal-sized text. */
  const textWidth = width / fontScale;
  return { isWide: width >= size.wide, isCramped: textWidth < CRAMPED, textWidth };
}
