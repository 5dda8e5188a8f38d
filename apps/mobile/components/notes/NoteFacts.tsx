import { fitTitle } from '@fourmost/core';
import type { NoteDraft } from '@fourmost/core/drafts';
import { space } from '@fourmost/theme';
import ChevronDown from '@lucide/icons/icons/chevron-down';
import Folder from '@lucide/icons/icons/folder';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useRecord } from '../../hooks/useRecords';
import { useTranslation } from '../../hooks/useTranslation';
import { Chip } from '../common/Chip';
import { Text } from '../common/Text';
import { View } from '../common/View';
import { RecordPicker } from '../search/RecordField';
import { useDraftState } from './useNoteDraft';

/** Where a note is filed, and whether it is saved. */
export function NoteFacts({ draft }: { draft: NoteDraft }) {
  const { t } = useTranslation();
  const projectId = useDraftState(draft, 'projectId');
  const status = useDraftState(draft, 'status');
  const project = useRecord('project', projectId);
  const [isFiling, setFiling] = useState(false);
  return (
    <View style={styles.facts}>
      <Chip
        icon={Folder}
        trailingIcon={ChevronDown}
        label={project ? fitTitle(project.name, 24).title : t('projects.unfiled')}
        about={t('projects.note.move')}
        onPress={() => setFiling(true)}
      />
      {(status === 'saved' || status === 'typing') && (
        <Text variant="caption" color="muted">
          {t(`projects.note.${status}`)}
        </Text>
      )}
      {isFiling && (
        <RecordPicker
          entity="project"
          value={projectId}
          onPick={(picked) => draft.file(picked)}
          onClose={() => setFiling(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
