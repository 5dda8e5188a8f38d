import { WEEKS_SHOWN } from '@fourmost/core/insights';
import { space, tint } from '@fourmost/theme';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { Text } from '../common/Text';
import { View } from '../common/View';

const RING = { cx: 50, cy: 50, r: 43, fill: 'none', strokeWidth: 12 };
const ROUND = 2 * Math.PI * RING.r;

export function ShareChart({ share }: { share: number }) {
  const { t } = useTranslation();
  const { primary } = useColors();
  const percent = Math.round(share * 100);

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.ring}>
        <Svg viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
          <Circle {...RING} stroke={tint(primary, 0.2)} />
          <Circle
            {...RING}
            stroke={primary}
            strokeDasharray={[share * ROUND, ROUND]}
            transform="rotate(-90 50 50)"
          />
        </Svg>
        <Text variant="dialogTitle" allowFontScaling={false}>
          {t('insights.share.percent', { percent })}
        </Text>
      </View>
      <Text style={styles.text}>{t('insights.share.text', { percent, weeks: WEEKS_SHOWN })}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.lg },
  ring: {
    position: 'relative',
    width: 104,
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
