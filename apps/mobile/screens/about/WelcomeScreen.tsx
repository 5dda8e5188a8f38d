import { radius, space } from '@fourmost/theme';
import Plus from '@lucide/icons/icons/plus';
import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { View } from '../../components/common/View';
import { LimitsArt } from '../../components/onboarding/LimitsArt';
import { MatrixArt } from '../../components/onboarding/MatrixArt';
import { ReviewArt } from '../../components/onboarding/ReviewArt';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useLayout } from '../../hooks/useLayout';
import { themedStyles } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/params';

const PAGES = [
  { name: 'quadrants', Art: MatrixArt },
  { name: 'limits', Art: LimitsArt },
  { name: 'review', Art: ReviewArt },
] as const;

export default function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [index, setIndex] = useState(0);
  const { name, Art } = PAGES[index] ?? PAGES[0];
  const { isCramped } = useLayout();
  useAndroidBack(() => setIndex(index - 1), index > 0);

  const footer =
    index < PAGES.length - 1 ? (
      <Button label={t('onboarding.next')} onPress={() => setIndex(index + 1)} />
    ) : (
      <>
        <Button
          icon={Plus}
          label={t('onboarding.firstTask')}
          onPress={() => navigation.replace('NewTask')}
        />
        <Button
          variant="outline"
          label={t('onboarding.import')}
          onPress={() => navigation.replace('Import')}
        />
      </>
    );

  return (
    <Screen width="form" footer={footer}>
      <View style={styles.top}>
        <View aria-hidden style={styles.progress}>
          {PAGES.map((page, place) => (
            <View key={page.name} style={[styles.segment, place <= index && styles.reached]} />
          ))}
        </View>
        <Button variant="text" label={t('onboarding.skip')} onPress={navigation.goBack} />
      </View>
      <View aria-live="polite" style={styles.page}>
        <Text heading={1} variant={isCramped ? 'dialogTitle' : 'display'}>
          {t(`onboarding.${name}.title`)}
        </Text>
        <Text variant="input" color="muted" style={styles.text}>
          {t(`onboarding.${name}.text`)}
        </Text>
        <Art />
      </View>
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  top: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  progress: { flex: 1, flexDirection: 'row', gap: space.xs },
  segment: { flex: 1, height: 4, borderRadius: radius.round, backgroundColor: colors.divider },
  reached: { backgroundColor: colors.primary },
  page: { marginVertical: 'auto', gap: space.md },
  text: { marginBottom: space.lg },
}));
