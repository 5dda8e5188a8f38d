import { QUADRANTS } from '@fourmost/core';
import { space } from '@fourmost/theme';
import LayoutGrid from '@lucide/icons/icons/layout-grid';
import Plus from '@lucide/icons/icons/plus';
import { useNavigation } from '@react-navigation/native';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { ScrollView } from '../../components/common/ScrollView';
import { ShortcutHints } from '../../components/common/ShortcutHints';
import { View } from '../../components/common/View';
import { MatrixActions } from '../../components/matrix/MatrixActions';
import { MatrixGrid } from '../../components/matrix/MatrixGrid';
import { WaitingOffer } from '../../components/matrix/WaitingOffer';
import { ReviewBanner } from '../../components/review/ReviewBanner';
import { SyncIndicator } from '../../components/sync/SyncIndicator';
import { VoiceButton } from '../../components/voice/VoiceButton';
import { useDates } from '../../hooks/useDates';
import { useLayout } from '../../hooks/useLayout';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { useWelcome } from '../../hooks/useWelcome';

export default function MatrixScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const { isWide, isCramped } = useLayout();
  const isEmpty = useAppSelector(
    ({ sync, records }) =>
      sync.hasData && QUADRANTS.every((quadrant) => records.open[quadrant].length === 0),
  );
  useWelcome(isEmpty);
  // With large text the empty state's own button would be out of sight.
  const addsAtFoot = !isEmpty || isCramped;
  const add = { icon: Plus, label: t('tasks.add'), onPress: () => navigation.navigate('NewTask') };

  return (
    <Screen
      title={dates.full(dates.today)}
      scrolls={false}
      width="full"
      actions={<MatrixActions />}
    >
      <View style={styles.page}>
        <SyncIndicator />
        {isEmpty ? (
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.empty}>
            <EmptyState
              icon={LayoutGrid}
              title={t('matrix.empty.title')}
              message={t('matrix.empty.message')}
              action={addsAtFoot ? undefined : add}
            />
          </ScrollView>
        ) : (
          <MatrixGrid>
            <ReviewBanner />
            <WaitingOffer />
          </MatrixGrid>
        )}
        <View style={styles.capture}>
          {isWide && <View style={styles.fill}>{Platform.OS === 'web' && <ShortcutHints />}</View>}
          {addsAtFoot && <Button {...add} style={isWide ? styles.wideAdd : styles.fill} />}
          <VoiceButton />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: space.sm + 2, padding: space.md },
  capture: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
  },
  empty: { flexGrow: 1 },
  fill: { flex: 1 },
  wideAdd: { minWidth: '28%' },
});
