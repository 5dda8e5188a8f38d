import { QUADRANTS } from '@fourmost/core';
import { space } from '@fourmost/theme';
import { useNavigation } from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { MatrixActions } from '../../components/matrix/MatrixActions';
import { MatrixGrid } from '../../components/matrix/MatrixGrid';
import { WaitingOffer } from '../../components/matrix/WaitingOffer';
import { ReviewBanner } from '../../components/review/ReviewBanner';
import { SyncIndicator } from '../../components/sync/SyncIndicator';
import { VoiceButton } from '../../components/voice/VoiceButton';
import { useDates } from '../../hooks/useDates';
import { useAppSelector } from '../../hooks/useStore';
import { useWelcome } from '../../hooks/useWelcome';

export default function MatrixScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const isEmpty = useAppSelector(
    ({ sync, records }) =>
      sync.hasData && QUADRANTS.every((quadrant) => records.open[quadrant].length === 0),
  );
  useWelcome(isEmpty);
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
          <EmptyState
            icon={LayoutGrid}
            title={t('matrix.empty.title')}
            message={t('matrix.empty.message')}
            action={add}
          />
        ) : (
          <MatrixGrid>
            <ReviewBanner />
            <WaitingOffer />
          </MatrixGrid>
        )}
        <View style={styles.capture}>
          {!isEmpty && <Button {...add} style={styles.add} />}
          <VoiceButton />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: space.sm + 2, padding: space.md },
  capture: { flexDirection: 'row', justifyContent: 'flex-end', gap: space.sm },
  add: { flex: 1 },
});
