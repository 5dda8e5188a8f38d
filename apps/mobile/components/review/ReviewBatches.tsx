import {
  stopped,
  taskCountOf,
  turnedTo,
  withOutcome,
  type ReviewSession,
} from '@fourmost/core/review';
import { space } from '@fourmost/theme';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useTranslation } from '../../hooks/useTranslation';
import { AiFailure } from '../assistant/AiFailure';
import { Button, ButtonRow } from '../common/Button';
import { QuadrantChip } from '../common/QuadrantChip';
import { Screen } from '../common/Screen';
import { ScrollView } from '../common/ScrollView';
import { SlotMeter } from '../common/SlotMeter';
import { Text } from '../common/Text';
import { View } from '../common/View';
import { Pager } from './Pager';
import { ReviewCard } from './ReviewCard';
import { useReviewNotes } from './useReviewNotes';

interface ReviewBatchesProps {
  session: ReviewSession;
  onChange(change: (session: ReviewSession) => ReviewSession): void;
}

export function ReviewBatches({ session, onChange }: ReviewBatchesProps) {
  const { t } = useTranslation();
  const { isCramped } = useLayout();
  const { noteOn, failure, retry } = useReviewNotes(session);
  const { batches, position, quadrant, handledCount, outcomes } = session;
  const chip = <QuadrantChip quadrant={quadrant} />;
  const total = taskCountOf(session);
  const turnTo = (next: number) => onChange((now) => turnedTo(now, next));
  const buttons = (
    <ButtonRow>
      <Button variant="outline" label={t('review.stop')} onPress={() => onChange(stopped)} />
      <Button
        label={t(position < batches.length - 1 ? 'review.next' : 'review.finish')}
        onPress={() => turnTo(position + 1)}
      />
    </ButtonRow>
  );

  return (
    <Screen
      title={t('review.title')}
      exit="none"
      width="form"
      scrolls={false}
      actions={!isCramped && <View style={styles.quadrant}>{chip}</View>}
      footer={!isCramped && buttons}
    >
      <View style={styles.head}>
        <View style={styles.progress}>
          {isCramped && chip}
          <View style={styles.meter}>
            <SlotMeter quadrant="PLAN" count={handledCount} limit={total} />
          </View>
          <Text aria-live="polite" variant="caption" color="muted">
            {t('review.progress', { handled: handledCount, total })}
          </Text>
        </View>
        <AiFailure failure={failure} onRetry={retry} />
      </View>
      <Pager position={position} onTurn={turnTo}>
        {batches.map(({ tasks }, index) => (
          <ScrollView key={index} contentContainerStyle={styles.cards}>
            {tasks.map((task) => (
              <ReviewCard
                key={task.id}
                planned={task}
                note={noteOn(index, task.id)}
                outcome={outcomes[task.id]}
                onOutcome={(outcome) => onChange((now) => withOutcome(now, task.id, outcome))}
              />
            ))}
            {/* In large text, fixed buttons would leave no room for a card. */}
            {isCramped && buttons}
          </ScrollView>
        ))}
      </Pager>
    </Screen>
  );
}

const styles = StyleSheet.create({
  quadrant: { paddingRight: space.sm + 2 },
  head: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.sm + 2 },
  progress: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  meter: { flexGrow: 1, minWidth: 72 },
  cards: { gap: space.sm + 2, padding: space.md, paddingTop: 0 },
});
