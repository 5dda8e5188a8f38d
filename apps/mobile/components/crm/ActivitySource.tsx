import type { Task } from '@fourmost/core';
import { activityIdIn } from '@fourmost/core/crm';
import { useRecord } from '../../hooks/useRecords';
import { useTranslation } from '../../hooks/useTranslation';
import { RowCard } from '../common/Card';
import { Section } from '../common/Section';
import { ActivityWithContact } from './ActivityRow';

/** The activity that a task follows up on. Draws nothing for any other task. */
export function ActivitySource({ task }: { task: Pick<Task, 'sourceRef'> }) {
  const { t } = useTranslation();
  const activity = useRecord('activity', activityIdIn(task.sourceRef));
  if (!activity) return null;
  return (
    <Section title={t('crm.followUp.source')}>
      <RowCard>
        <ActivityWithContact activity={activity} />
      </RowCard>
    </Section>
  );
}
