import { BRAND, radius, space } from '@fourmost/theme';
import Sparkles from '@lucide/icons/icons/sparkles';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { drawIcon } from '../common/drawIcon';
import { Spinner } from '../common/Spinner';
import { Text } from '../common/Text';
import { View } from '../common/View';

export function AssistantSays({ text, isBusy }: { text: string; isBusy?: boolean }) {
  return (
    <View style={styles.row}>
      <LinearGradient
        aria-hidden
        colors={BRAND.gradient}
        start={[0, 0]}
        end={[1, 1]}
        style={styles.avatar}
      >
        {isBusy ? (
          <Spinner size={16} color={BRAND.onGradient} />
        ) : (
          drawIcon(Sparkles, 16, BRAND.onGradient)
        )}
      </LinearGradient>
      <Text selectable fills color={isBusy ? 'muted' : 'text'} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  avatar: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  text: { paddingTop: space.xs + 1 },
});
