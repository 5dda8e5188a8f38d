import { Screen } from '../../components/common/Screen';
import { NewNoteButton, NoteList } from '../../components/notes/NoteList';
import { useTranslation } from '../../hooks/useTranslation';

export default function UnfiledNotesScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('projects.unfiled')}
      scrolls={false}
      footer={<NewNoteButton projectId={null} />}
    >
      <NoteList projectId={null} />
    </Screen>
  );
}
