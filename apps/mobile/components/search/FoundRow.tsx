import { dayOf, perQuadrant, type Project } from '@fourmost/core';
import { plainText } from '@fourmost/core/notes';
import { snippetOf, termsNotIn, type Terms } from '@fourmost/core/search';
import Archive from '@lucide/icons/icons/archive';
import Check from '@lucide/icons/icons/check';
import Folder from '@lucide/icons/icons/folder';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useDates } from '../../hooks/useDates';
import { useRecord } from '../../hooks/useRecords';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { selectOpenTasksIn } from '../../store/selectors/projects';
import { IconBadge } from '../common/IconBadge';
import { QUADRANT_ICONS } from '../common/quadrantIcons';
import { ActivityWithContact } from '../crm/ActivityRow';
import { ContactRow } from '../crm/ContactRow';
import { NoteRow } from '../notes/NoteRow';
import { dotted, RecordRow } from './RecordRow';
import type { Found, FoundTask } from './useFindings';

/** Made once, so that React passes over a badge that a key leaves as it was. */
const TASK_BADGES = {
  ...perQuadrant((quadrant) => <IconBadge icon={QUADRANT_ICONS[quadrant]} color={quadrant} />),
  DONE: <IconBadge icon={Check} color="muted" />,
  ARCHIVED: <IconBadge icon={Archive} color="muted" />,
};

function FoundTaskRow({ task, terms }: { task: FoundTask; terms: Terms }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const project = useRecord('project', task.projectId);
  const { id, title, status, quadrant, step } = task;
  const day = status === 'OPEN' ? task.dueDate : dayOf(task.completedAt ?? task.updatedAt);
  const place = useMemo(
    () => t(status === 'OPEN' ? `common.quadrants.${quadrant}` : `tasks.status.${status}`),
    [quadrant, status, t],
  );
  const when = useMemo(() => day && dates.short(day), [dates, day]);

  return (
    <RecordRow
      leading={TASK_BADGES[status === 'OPEN' ? quadrant : status]}
      title={title}
      detail={snippetOf(
        step?.title ?? dotted(task.delegateTo, task.notes),
        termsNotIn(title, terms),
        plainText,
      )}
      caption={dotted(place, when, project?.name)}
      terms={terms}
      onPress={() => navigation.navigate('TaskDetail', { id })}
    />
  );
}

function FoundProjectRow({
  project: { id, name, status },
  terms,
}: {
  project: Project;
  terms: Terms;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useAppSelector((state) => selectOpenTasksIn(state, id).length);
  return (
    <RecordRow
      leading={<IconBadge icon={Folder} />}
      title={name}
      caption={dotted(
        status === 'CLOSED' && t('projects.closed'),
        t('projects.openCount', { count }),
      )}
      terms={terms}
      onPress={() => navigation.navigate('Project', { id })}
    />
  );
}

export function FoundRow({ record, terms }: { record: Found; terms: Terms }) {
  if ('quadrant' in record) return <FoundTaskRow task={record} terms={terms} />;
  if ('body' in record) return <NoteRow note={record} terms={terms} />;
  if ('company' in record) return <ContactRow contact={record} terms={terms} />;
  if ('summary' in record) return <ActivityWithContact activity={record} terms={terms} />;
  return <FoundProjectRow project={record} terms={terms} />;
}
