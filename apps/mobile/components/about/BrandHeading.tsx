import { space } from '@fourmost/theme';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation';
import { BrandMark } from '../common/BrandMark';
import { Text } from '../common/Text';
import { View } from '../common/View';

export function BrandHeading({ level }: { level: 1 | 2 }) {
  const { t } = useTranslation();
  return (
    <View style={styles.brand}>
      <BrandMark size={64} />
      <Text heading={level} variant="display">
        {t('common.appName')}
      </Text>
      <Text color="muted" centered>
        {t('auth.tagline')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: space.xs, paddingVertical: space.md },
});
