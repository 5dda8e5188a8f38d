import { space } from '@fourmost/theme';
import FolderCheck from '@lucide/icons/icons/folder-check';
import LayoutGrid from '@lucide/icons/icons/layout-grid';
import Plus from '@lucide/icons/icons/plus';
import StickyNote from '@lucide/icons/icons/sticky-note';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { Chip, ChipRow } from '../../components/common/Chip';
import { Screen } from '../../components/common/Screen';
import { View } from '../../components/common/View';
import { WithRecord } from '../../components/common/WithRecord';
import { MatrixGrid } from '../../components/matrix/MatrixGrid';
import { NewNoteButton, NoteList } from '../../components/notes/NoteList';
import { ProjectMenu } from '../../components/projects/ProjectMenu';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/params';
import { selectNotesIn, selectOpenTasksIn } from '../../store/selectors/projects';

export default function ProjectScreen({ route, navigation }: ScreenProps<'Project'>) {
  const { t } = useTranslation();
  const { id, view } = route.params;
  const showsNotes = view === 'notes';
  const open = useAppSelector((state) => selectOpenTasksIn(state, id).length);
  const notes = useAppSelector((state) => selectNotesIn(state, id).length);
  const addTask = () => navigation.navigate('NewTask', { projectId: id });

  return (
    <WithRecord entity="project" id={id}>
      {(project) => (
        <Screen
          title={project.name}
          scrolls={false}
          width="full"
          actions={<ProjectMenu project={project} />}
          footer={
            showsNotes ? (
              <NewNoteButton projectId={id} />
            ) : (
              <Button icon={Plus} label={t('tasks.add')} onPress={addTask} />
            )
          }
        >
          <View style={styles.views}>
            <ChipRow>
              <Chip
                icon={LayoutGrid}
                label={`${t('common.tabs.matrix')} ${open}`}
                selected={!showsNotes}
                onPress={() => navigation.setParams({ view: 'matrix' })}
              />
              <Chip
                icon={StickyNote}
                label={`${t('tasks.fields.notes')} ${notes}`}
                selected={showsNotes}
                onPress={() => navigation.setParams({ view: 'notes' })}
              />
              {project.status === 'CLOSED' && (
                <Chip icon={FolderCheck} color="muted" label={t('projects.closed')} />
              )}
            </ChipRow>
          </View>
          {showsNotes ? (
            <NoteList projectId={id} />
          ) : (
            <View style={styles.matrix}>
              <MatrixGrid projectId={id} />
            </View>
          )}
        </Screen>
      )}
    </WithRecord>
  );
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: space.lg, paddingTop: space.sm },
  matrix: { flex: 1, paddingHorizontal: space.md, paddingTop: space.sm },
});
