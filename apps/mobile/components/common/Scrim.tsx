import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useTheme';

/** Dims what is behind a dialog. It takes no focus: keyboards and screen readers have Escape. */
export function Scrim({ onPress }: { onPress(): void }) {
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={(event) => {
        // Or a browser would follow the touch with a click on whatever lay beneath.
        event.preventDefault();
        onPress();
      }}
      style={[StyleSheet.absoluteFill, { backgroundColor: useColors().scrim }]}
    />
  );
}
