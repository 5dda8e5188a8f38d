import { size } from '@fourmost/theme';
import { useWindowDimensions } from 'react-native';

/** Under this width, measured in normal-sized text, two columns no longer hold a word each. */
const CRAMPED = 290;

export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  return { isWide: width >= size.wide, isCramped: width / fontScale < CRAMPED };
}
