import { randomUUID } from 'node:crypto';
import { creating, deleting, NOTES_MAX, updating } from '@fourmost/core';
import { NoteDraft } from '@fourmost/core/drafts';
import { MINUTE, saveOf, syncAll, World } from '../../packages/sync/tests/world';

/** An editor open on one of two devices, each with the real sync engine. */
async function openEditor(body: string | null = 'First') {
  const id = randomUUID();
  const world = new World();
  const here = await world.device(body === null ? [] : [creating('note', id, { body })]);
  const there = await world.device();
  const draft = new NoteDraft(
    {
      find: (noteId) => here.get(noteId),
      hasProject: (projectId) => !!here.get(projectId),
      save: (intent, seen) => here.engine.save(saveOf(intent), seen).ok,
      seen: () => here.engine.seen(),
      newId: randomUUID,
      now: world.time.now,
    },
    { id, projectId: randomUUID() },
  );

  return {
    draft,
    here,
    wait: () => world.time.pass(MINUTE),
    /** Null deletes the note. */
    async writeThere(text: string | null) {
      there.save(
        saveOf(text === null ? deleting('note', id) : updating('note', id, { body: text })),
      );
      await there.sync();
      if (here.isOnline) await here.sync();
      draft.refresh();
    },
    async leave() {
      draft.close();
      await syncAll(here, there);
      const bodies = (areCopies: boolean) =>
        there.all('note').flatMap((note) => (!!note.conflictOf === areCopies ? note.body : []));
      return { notes: bodies(false), versions: bodies(true) };
    },
  };
}

test('another device’s text is taken up while nothing is unsaved, and typing goes on from it', async () => {
  const { draft, writeThere, wait, leave } = await openEditor();
  await writeThere('Theirs');
  expect(draft.state.text).toBe('Theirs');
  await wait();
  draft.type('Theirs and mine');
  expect(await leave()).toEqual({ notes: ['Theirs and mine'], versions: [] });
});

test('text that comes between two keys neither replaces the typing nor is lost to it', async () => {
  const { draft, writeThere, wait, leave } = await openEditor();
  draft.type('Min');
  await writeThere('Theirs');
  expect(draft.state.text).toBe('Min');
  await wait();
  draft.type('Mine');
  expect(await leave()).toEqual({ notes: ['Mine'], versions: ['Theirs'] });
});

test('a key pressed just as the other text appears does not count as having read it', async () => {
  const { draft, writeThere, leave } = await openEditor();
  await writeThere('Theirs');
  draft.type('First!');
  expect(await leave()).toEqual({ notes: ['First!'], versions: ['Theirs'] });
});

test('typing that is taken back gives way to the other device', async () => {
  const { draft, writeThere, leave } = await openEditor();
  draft.type('First!');
  await writeThere('Theirs');
  draft.type('First');
  expect(await leave()).toEqual({ notes: ['Theirs'], versions: [] });
});

test('many pauses offline leave one other version', async () => {
  const { draft, here, writeThere, wait, leave } = await openEditor();
  here.isOnline = false;
  await writeThere('Theirs');
  for (const text of ['M', 'Mi', 'Mine']) {
    await wait();
    draft.type(text);
    draft.save();
  }
  expect(await leave()).toEqual({ notes: ['Mine'], versions: ['Theirs'] });
});

test('using another version keeps what was in the editor', async () => {
  const { draft, leave } = await openEditor();
  draft.type('Mine');
  expect(draft.swapIn('Theirs')).toBe(true);
  expect(draft.state.text).toBe('Theirs');
  expect(await leave()).toEqual({ notes: ['Theirs'], versions: ['Mine'] });
});

test.each([
  ['First', []],
  ['Older', ['First']],
])('typing from %j that a reload cut off goes on, and keeps %j', async (base, versions) => {
  const { draft, leave } = await openEditor();
  draft.resume({ text: 'Mine', base });
  expect(await leave()).toEqual({ notes: ['Mine'], versions });
});

test('a note deleted elsewhere stays deleted, but unsaved typing becomes a new note', async () => {
  const reading = await openEditor();
  await reading.writeThere(null);
  expect(reading.draft.state).toMatchObject({ text: 'First', status: 'deleted' });
  expect((await reading.leave()).notes).toEqual([]);

  const typing = await openEditor();
  typing.draft.type('Mine');
  await typing.writeThere(null);
  expect((await typing.leave()).notes).toEqual(['Mine']);
});

test('a new note is saved though its project is gone, and is not kept if it is emptied', async () => {
  const { draft, here, leave } = await openEditor(null);
  draft.type('Idea');
  draft.save();
  expect(here.all('note')).toMatchObject([{ body: 'Idea', projectId: null }]);
  draft.type(' ');
  expect((await leave()).notes).toEqual([]);
});

test('text over the limit stays in the editor, unsaved, until it fits', async () => {
  const { draft, here, leave } = await openEditor();
  draft.type('x'.repeat(NOTES_MAX + 1));
  draft.save();
  expect(draft.state.status).toBe('tooLong');
  expect(draft.swapIn('Other')).toBe(false);
  expect(here.all('note')).toMatchObject([{ body: 'First' }]);
  draft.type('x'.repeat(NOTES_MAX));
  expect((await leave()).notes[0]).toHaveLength(NOTES_MAX);
});
