import type { Project } from '@fourmost/core';
import { radius, space, tint } from '@fourmost/theme';
import Folder from '@lucide/icons/icons/folder';
import FolderCheck from '@lucide/icons/icons/folder-check';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useHistory } from '../../hooks/useRecords';
import { useAppSelector } from '../../hooks/useStore';
import { useColors } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import {
  selectDoneTasksIn,
  selectNotesIn,
  selectOpenTasksIn,
} from '../../store/selectors/projects';
import { IconBadge } from '../common/IconBadge';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { View } from '../common/View';
import { dotted } from '../search/RecordRow';

export function ProjectRow({ project: { id, name, status } }: { project: Project }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isCramped } = useLayout();
  const hasHistory = useHistory();
  const open = useAppSelector((state) => selectOpenTasksIn(state, id).length);
  const done = useAppSelector((state) => selectDoneTasksIn(state, id).length);
  const notes = useAppSelector((state) => selectNotesIn(state, id).length);
  const color = status === 'CLOSED' ? 'muted' : 'primary';
  const ink = useColors()[color];

  const total = open + done;
  const counts = dotted(
    t('projects.openCount', { count: open }),
    notes > 0 && t('projects.noteCount', { count: notes }),
  );
  const progress = hasHistory && total > 0 ? t('projects.progress', { done, total }) : null;

  return (
    <Touchable
      role="link"
      label={`${name}, ${dotted(counts, progress)}`}
      onPress={() => navigation.navigate('Project', { id })}
      style={styles.row}
    >
      {!isCramped && <IconBadge icon={status === 'CLOSED' ? FolderCheck : Folder} color={color} />}
      <View style={styles.texts}>
        <Text variant="cardTitle" numberOfLines={2}>
          {name}
        </Text>
        <View style={styles.counts}>
          <Text variant="caption" color="muted">
            {counts}
          </Text>
          <Text variant="label" color={color}>
            {progress}
          </Text>
        </View>
        <View style={[styles.track, { backgroundColor: tint(ink, 0.22) }]}>
          {!!progress && <View style={{ flex: done / total, backgroundColor: ink }} />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.lg },
  texts: { flex: 1 },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  track: {
    height: 4,
    flexDirection: 'row',
    marginTop: space.sm,
    borderRadius: radius.round,
    overflow: 'hidden',
  },
});
