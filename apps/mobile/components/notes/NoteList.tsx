import Plus from '@lucide/icons/icons/plus';
import StickyNote from '@lucide/icons/icons/sticky-note';
import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { selectNotesIn } from '../../store/selectors/projects';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { LongList } from '../common/LongList';
import { Skeleton } from '../common/Skeleton';
import { NoteRow } from './NoteRow';

interface NotesProps {
  /** Null for the unfiled notes. */
  projectId: string | null;
}

export function NoteList({ projectId }: NotesProps) {
  const { t } = useTranslation();
  const hasData = useAppSelector((state) => state.sync.hasData);
  const notes = useAppSelector((state) => selectNotesIn(state, projectId));

  if (notes.length > 0)
    return <LongList items={notes} renderRow={(note) => <NoteRow note={note} />} />;
  if (!hasData) return <Skeleton />;
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.empty}>
      <EmptyState
        icon={StickyNote}
        color="warning"
        title={t('projects.noNotes.title')}
        message={t(projectId ? 'projects.noNotes.inProject' : 'projects.noNotes.unfiled')}
      />
    </ScrollView>
  );
}

export function NewNoteButton({ projectId }: NotesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { newId } = useServices();
  const begin = () => navigation.navigate('Note', { id: newId(), newIn: projectId ?? 'unfiled' });
  return <Button icon={Plus} label={t('projects.note.new')} onPress={begin} />;
}

const styles = StyleSheet.create({ empty: { flexGrow: 1 } });
