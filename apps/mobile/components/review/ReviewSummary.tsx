import { REVIEW_ACTIONS, taskCountOf, type ReviewSession } from '@fourmost/core/review';
import CircleCheckBig from '@lucide/icons/icons/circle-check-big';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../hooks/useTranslation';
import { FollowUpButton } from '../assistant/FollowUpButton';
import { RowCard } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { Screen } from '../common/Screen';
import { ACTION_ICONS } from './actionIcons';

export function ReviewSummary({ session }: { session: ReviewSession }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { handledCount, outcomes } = session;
  const left = taskCountOf(session) - handledCount;
  const tally = REVIEW_ACTIONS.map((action) => ({
    action,
    count: Object.values(outcomes).filter((outcome) => outcome.action === action).length,
  })).filter(({ count }) => count > 0);

  return (
    <Screen
      title={t('review.title')}
      exit="none"
      width="form"
      footer={<FollowUpButton label={t('common.done')} onPress={navigation.goBack} />}
    >
      <EmptyState
        icon={CircleCheckBig}
        color={handledCount > 0 ? 'success' : 'muted'}
        title={t('review.summary.handled', { count: handledCount })}
        message={
          left > 0 ? t('review.summary.left', { count: left }) : t('review.summary.noneLeft')
        }
      />
      {tally.length > 0 && (
        <RowCard>
          {tally.map(({ action, count }) => (
            <ListRow
              key={action}
              icon={ACTION_ICONS[action]}
              title={t(`review.outcomes.${action}`)}
              value={String(count)}
            />
          ))}
        </RowCard>
      )}
    </Screen>
  );
}
