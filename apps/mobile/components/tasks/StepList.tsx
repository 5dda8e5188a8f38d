import { creating } from '@fourmost/core';
import Plus from '@lucide/icons/icons/plus';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { selectStepProgress, selectStepsOf } from '../../store/selectors/records';
import { RowCard } from '../common/Card';
import { Section } from '../common/Section';
import { StepField } from './StepField';
import { StepRow } from './StepRow';

export function StepList({ taskId }: { taskId: string }) {
  const { t } = useTranslation();
  const save = useSave();
  const { newId } = useServices();
  const steps = useAppSelector((state) => selectStepsOf(state, taskId));
  const progress = useAppSelector((state) => selectStepProgress(state, taskId));
  const position = (steps.at(-1)?.position ?? -1) + 1;

  return (
    <Section title={[t('daily.steps.title'), progress].filter(Boolean).join(' ')}>
      {steps.length > 0 && (
        <RowCard>
          {steps.map((step) => (
            <StepRow key={step.id} step={step} />
          ))}
        </RowCard>
      )}
      <StepField
        icon={Plus}
        label={t('daily.steps.add')}
        onSubmit={(title) =>
          save({ intents: [creating('step', newId(), { taskId, title, position })] })
        }
      />
    </Section>
  );
}
