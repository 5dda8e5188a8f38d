import { ACCENTS, radius, size, type Accent } from '@fourmost/theme';
import Check from '@lucide/icons/icons/check';
import { StyleSheet } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { preferencesChanged } from '../../store/slices/preferencesSlice';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { View } from '../common/View';
import { ChoiceRow } from './ChoiceRow';

export function AccentPicker() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { scheme } = useTheme();
  const chosen = useAppSelector((state) => state.preferences.accent);

  return (
    <ChoiceRow title={t('settings.accent')} choicesStyle={styles.swatches}>
      {(Object.keys(ACCENTS) as Accent[]).map((accent) => (
        <Touchable
          key={accent}
          role="radio"
          aria-checked={accent === chosen}
          label={t(`settings.accents.${accent}`)}
          onPress={() => dispatch(preferencesChanged({ accent }))}
          style={styles.round}
        >
          <View style={[styles.round, styles.swatch, { backgroundColor: ACCENTS[accent][scheme] }]}>
            {accent === chosen && <Icon icon={Check} size={18} color="onPrimary" />}
          </View>
        </Touchable>
      ))}
    </ChoiceRow>
  );
}

const styles = StyleSheet.create({
  swatches: { marginHorizontal: -6 },
  round: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  swatch: { width: 32, height: 32 },
});
