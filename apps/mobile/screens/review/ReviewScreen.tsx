import { planBatches, startReview } from '@fourmost/core/review';
import CircleCheckBig from '@lucide/icons/icons/circle-check-big';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';
import { ReviewBatches } from '../../components/review/ReviewBatches';
import { ReviewSummary } from '../../components/review/ReviewSummary';
import { useServices } from '../../hooks/useServices';
import { useAppSelector, useGetState } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';

function Review() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getState = useGetState();
  const { newId } = useServices();
  const [session, setSession] = useState(() =>
    startReview(newId(), planBatches(getState().records.open, Date.now())),
  );

  if (!session) {
    return (
      <Screen title={t('review.title')}>
        <EmptyState
          icon={CircleCheckBig}
          color="success"
          title={t('review.empty.title')}
          message={t('review.empty.message')}
          action={{ label: t('common.done'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  return session.state === 'ACTIVE' ? (
    <ReviewBatches
      session={session}
      onChange={(change) => setSession((now) => now && change(now))}
    />
  ) : (
    <ReviewSummary session={session} />
  );
}

/** The batches are fixed as the review opens, so a new device first waits for its tasks. */
export function ReviewScreen() {
  const { t } = useTranslation();
  return useAppSelector((state) => state.sync.hasData) ? (
    <Review />
  ) : (
    <Screen title={t('review.title')}>
      <Skeleton />
    </Screen>
  );
}
