import { field } from '@fourmost/core';
import { WithRecord } from '../../components/common/WithRecord';
import { NoteEditor } from '../../components/notes/NoteEditor';
import type { ScreenProps } from '../../navigation/params';

const asId = (text: string) => field.id.safeParse(text).data;

export default function NoteScreen({ route }: ScreenProps<'Note'>) {
  const { id, newIn } = route.params;
  if (newIn && asId(id) === id) return <NoteEditor noteId={id} newIn={asId(newIn)} />;
  return (
    <WithRecord entity="note" id={id} outlivesRecord>
      {(note) => <NoteEditor noteId={note.id} />}
    </WithRecord>
  );
}
