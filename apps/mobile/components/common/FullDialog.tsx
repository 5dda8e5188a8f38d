import type { FullQuestion } from '../../hooks/useFeedback';
import { useRecord } from '../../hooks/useRecords';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { fullText } from '../../locales/errorText';
import { ConfirmDialog } from './ConfirmDialog';
import { QUADRANT_ICONS } from './quadrantIcons';
import { SlotMeter } from './SlotMeter';

export function FullDialog({
  full,
  taskTitle,
  projectId,
  onAnswer,
}: FullQuestion & { onAnswer(waits: boolean): void }) {
  const { t } = useTranslation();
  const project = useRecord('project', projectId);
  const inProject = useAppSelector(
    (state) =>
      state.records.open[full.quadrant].filter((task) => task.projectId === projectId).length,
  );
  const quadrant = t(`common.quadrants.${full.quadrant}`);
  const sentences = [
    project && t('common.full.project', { count: inProject, project: project.name }),
    t('common.full.message', { title: taskTitle, quadrant }),
  ];

  return (
    <ConfirmDialog
      icon={QUADRANT_ICONS[full.quadrant]}
      color={full.quadrant}
      title={fullText(t, full)}
      message={sentences.filter(Boolean).join(' ')}
      confirmLabel={t('common.full.saveToLater')}
      onAnswer={onAnswer}
    >
      <SlotMeter {...full} height={8} />
    </ConfirmDialog>
  );
}
