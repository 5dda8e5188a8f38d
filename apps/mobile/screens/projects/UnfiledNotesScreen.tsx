import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { NewNoteButton, NoteList } from '../../components/notes/NoteList';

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
