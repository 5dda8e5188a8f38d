import type { Note } from '@fourmost/core';
import { outlineOf, plainText } from '@fourmost/core/notes';
import { snippetOf, termsNotIn, type Terms } from '@fourmost/core/search';
import StickyNote from '@lucide/icons/icons/sticky-note';
import { useNavigation } from '@react-navigation/native';
import { useDates } from '../../hooks/useDates';
import { useRecord } from '../../hooks/useRecords';
import { useTranslation } from '../../hooks/useTranslation';
import { IconBadge } from '../common/IconBadge';
import { dotted, RecordRow } from '../search/RecordRow';

/** With `terms` it is a search result, which shows the match and the project. */
export function NoteRow({ note, terms }: { note: Note; terms?: Terms }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const project = useRecord('project', terms && note.projectId);
  const { title, preview } = outlineOf(note.body);
  const snippet = terms && snippetOf(note.body, termsNotIn(title, terms), plainText);

  return (
    <RecordRow
      leading={<IconBadge icon={StickyNote} color="warning" />}
      title={title || t('projects.note.untitled')}
      detail={snippet ?? preview}
      caption={dotted(project?.name, dates.moment(note.updatedAt))}
      terms={terms}
      onPress={() => navigation.navigate('Note', { id: note.id })}
    />
  );
}
