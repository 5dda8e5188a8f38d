import { ACCENTS, radius, size, space, type Accent } from '@fourmost/theme';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTheme } from '../../hooks/useTheme';
import { preferencesChanged } from '../../store/slices/preferencesSlice';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export function AccentPicker() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { scheme } = useTheme();
  const chosen = useAppSelector((state) => state.preferences.accent);

  return (
    <View style={styles.picker}>
      <Text aria-hidden>{t('settings.accent')}</Text>
      <View role="radiogroup" aria-label={t('settings.accent')} style={styles.swatches}>
        {(Object.keys(ACCENTS) as Accent[]).map((accent) => (
          <Touchable
            key={accent}
            role="radio"
            aria-checked={accent === chosen}
            label={t(`settings.accents.${accent}`)}
            onPress={() => dispatch(preferencesChanged({ accent }))}
            style={styles.round}
          >
            <View
              style={[styles.round, styles.swatch, { backgroundColor: ACCENTS[accent][scheme] }]}
            >
              {accent === chosen && <Icon icon={Check} size={18} color="onPrimary" />}
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  swatches: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -6 },
  round: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  swatch: { width: 32, height: 32 },
});
