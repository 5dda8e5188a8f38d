import { NOTES_MAX } from '@fourmost/core';
import type { NoteDraft } from '@fourmost/core/drafts';
import { outlineOf } from '@fourmost/core/notes';
import { space } from '@fourmost/theme';
import Eye from '@lucide/icons/icons/eye';
import Pencil from '@lucide/icons/icons/pencil';
import Trash from '@lucide/icons/icons/trash';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDraftGuard } from '../../hooks/useDraftGuard';
import { useRecord } from '../../hooks/useRecords';
import { useRemove } from '../../hooks/useRemove';
import { useTranslation } from '../../hooks/useTranslation';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { FailureBanner } from '../common/FailureBanner';
import { IconButton } from '../common/IconButton';
import { Screen } from '../common/Screen';
import { ScrollView } from '../common/ScrollView';
import { View } from '../common/View';
import { Markdown } from '../markdown/Markdown';
import { OtherVersions } from '../sync/OtherVersions';
import { NoteFacts } from './NoteFacts';
import { NoteInput } from './NoteInput';
import { useDraftState, useNoteDraft } from './useNoteDraft';

function Preview({ draft }: { draft: NoteDraft }) {
  const text = useDraftState(draft, 'text');
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.preview}>
      <Markdown>{text}</Markdown>
    </ScrollView>
  );
}

/** `newIn` is the project of a note that does not exist yet. */
export function NoteEditor({ noteId, newIn = null }: { noteId: string; newIn?: string | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const remove = useRemove('note');
  const draft = useNoteDraft(noteId, newIn);
  const id = useDraftState(draft, 'id');
  const status = useDraftState(draft, 'status');
  const isStored = !!useRecord('note', id);
  const [isWriting, setWriting] = useState(draft.state.text === '');
  const leave = useDraftGuard(status === 'tooLong');

  // A note kept after a delete has a new id. Following it restarts the screen, so not in mid-word.
  const hasMoved = id !== noteId && isFocused && !isWriting && status === 'saved';
  useEffect(() => {
    if (hasMoved) navigation.navigate('Note', { id });
  }, [hasMoved, id, navigation]);

  function switchView() {
    draft.save();
    setWriting(!isWriting);
  }

  async function askToDelete() {
    draft.save();
    if (await remove(id, outlineOf(draft.state.text).title || t('projects.note.untitled'))) leave();
  }

  return (
    <Screen
      title={t('projects.note.title')}
      scrolls={false}
      actions={
        isStored && (
          <IconButton
            icon={Trash}
            color="danger"
            label={t('projects.note.delete.action')}
            onPress={askToDelete}
          />
        )
      }
      footer={
        <Button
          variant={isWriting ? 'outline' : 'primary'}
          icon={isWriting ? Eye : Pencil}
          label={t(isWriting ? 'projects.note.preview' : 'common.edit')}
          disabled={isWriting && status === 'new'}
          onPress={switchView}
        />
      }
    >
      <View style={styles.page}>
        <NoteFacts draft={draft} />
        <FailureBanner
          message={status === 'tooLong' ? t('projects.note.tooLong', { max: NOTES_MAX }) : null}
        />
        {status === 'deleted' && isFocused && (
          <Banner
            icon={Trash}
            color="warning"
            message={t('projects.note.deletedElsewhere')}
            trailing={
              <Button
                variant="text"
                label={t('projects.note.keep')}
                onPress={() => draft.type(draft.state.text)}
              />
            }
          />
        )}
        <OtherVersions itemId={id} onUse={(other) => draft.swapIn(other)} />
        <Card style={styles.paper}>
          {isWriting ? <NoteInput draft={draft} /> : <Preview draft={draft} />}
        </Card>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm },
  paper: { flex: 1, padding: 0 },
  preview: { padding: space.lg },
});
