import type { FailedSave } from '@fourmost/sync';
import { space } from '@fourmost/theme';
import Calendar from '@lucide/icons/icons/calendar';
import CircleAlert from '@lucide/icons/icons/circle-exclamation-point';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useDates } from '../../hooks/useDates';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { errorText } from '../../locales/errorText';
import { Button, ButtonRow } from '../common/Button';
import { Chip, ChipRow } from '../common/Chip';
import { Icon } from '../common/Icon';
import { QuadrantChip } from '../common/QuadrantChip';
import { Text } from '../common/Text';
import { View } from '../common/View';
import { describeFailure } from './describeFailure';
import { KeptText } from './KeptText';
import { useFailureActions } from './useFailureActions';

export function FailedEdit({ failure }: { failure: FailedSave }) {
  const { t } = useTranslation();
  const dates = useDates();
  const { retry, saveToLater, discard } = useFailureActions();
  const edit = useAppSelector((state) => describeFailure(failure, state), shallowEqual);
  const kind = t(`sync.kinds.${edit.entity}`);
  const about = edit.name ?? kind;
  const full = failure.error.details?.full;
  const count = failure.dependents.length;

  return (
    <View role="group" aria-label={about} style={styles.edit}>
      <View>
        <Text heading={3} variant="cardTitle" selectable>
          {about}
        </Text>
        <Text variant="caption" color="muted">
          {[kind, t(`sync.ops.${edit.op}`), dates.moment(failure.failedAt)].join(' · ')}
        </Text>
      </View>
      {!!(edit.quadrant ?? edit.status ?? edit.dueDate) && (
        <ChipRow>
          {edit.quadrant && <QuadrantChip quadrant={edit.quadrant} />}
          {edit.status && <Chip color="muted" label={t(`tasks.status.${edit.status}`)} />}
          {!!edit.dueDate && (
            <Chip icon={Calendar} color="muted" label={dates.long(edit.dueDate)} />
          )}
        </ChipRow>
      )}
      {!!edit.text && <KeptText text={edit.text} />}
      {count > 0 && (
        <Text variant="caption" color="muted">
          {t('sync.failed.dependents', { count })}
        </Text>
      )}
      {!!edit.laterText && <KeptText text={edit.laterText} />}
      <View style={styles.reason}>
        <Icon icon={CircleAlert} size={18} color="danger" />
        <Text variant="bodyMedium" color="danger" fills>
          {errorText(t, failure.error)}
        </Text>
      </View>
      <ButtonRow>
        <Button
          variant="outline"
          label={t('common.discard')}
          about={about}
          onPress={() => discard(failure)}
        />
        <Button
          variant={full ? 'outline' : 'primary'}
          label={t('common.retry')}
          about={about}
          onPress={() => retry(failure)}
        />
        {full && (
          <Button
            label={t('common.full.saveToLater')}
            about={about}
            onPress={() => saveToLater(failure, full)}
          />
        )}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  edit: { gap: space.md, padding: space.lg },
  reason: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
