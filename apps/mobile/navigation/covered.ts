import { Platform, StyleSheet } from 'react-native';

// A covered screen must keep its layout. Under `display: none` every row of a long list measures
// zero, and the list draws all of its thousands of rows to fill the space.
export const { covered } = StyleSheet.create({
  covered: {
    ...StyleSheet.absoluteFill,
    opacity: 0,
    // In a browser an inherited property, such as `pointerEvents`, restyles the whole screen.
    ...(Platform.OS === 'web'
      ? { contentVisibility: 'hidden', zIndex: -1 }
      : { pointerEvents: 'none' as const }),
  },
});
