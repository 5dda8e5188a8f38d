import { Platform, StyleSheet, type ViewStyle } from 'react-native';

// A covered screen must keep its layout. Under `display: none` every row of a long list measures
// zero, and the list draws all of its thousands of rows to fill the space.

/** In a browser, detaching is `display: none`. */
export const DETACHES_COVERED = Platform.OS !== 'web';

export const covered: ViewStyle = {
  ...StyleSheet.absoluteFill,
  opacity: 0,
  pointerEvents: 'none',
  ...(Platform.OS === 'web' && { visibility: 'hidden' }),
};
