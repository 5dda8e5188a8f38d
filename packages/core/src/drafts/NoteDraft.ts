import { creating, deleting, updating, type Intent } from '../edits/intents';
import { SEEN_NOTHING } from '../edits/writer';
import type { Note } from '../schemas/entities';
import { fitsLength, NOTES_MAX } from '../schemas/fields';

/** What a draft asks of the device. */
interface NoteShelf {
  find(id: string): Note | undefined;
  hasProject(id: string): boolean;
  /** The sync engine's. An accepted save can be found by the time that this returns true. */
  save(intent: Intent, seen: number): boolean;
  seen(): number;
  newId(): string;
  now(): number;
}

interface DraftState {
  id: string;
  projectId: string | null;
  text: string;
  /** `new` has never been saved, and `deleted` was deleted on another device. */
  status: 'new' | 'saved' | 'typing' | 'tooLong' | 'deleted';
}

/** A key pressed this soon after another device's text appeared was meant for the text before it. */
const NOTICING_MS = 1000;

/** The text in a note editor, between the user's keys and what other devices do to the note. */
export class NoteDraft {
  state: DraftState;
  /** The stored text that the typing started from. Null while there is no stored note. */
  private base: string | null;
  private seen: number;
  private replacedAt = -Infinity;
  private isOnlyAuthor: boolean;
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly shelf: NoteShelf,
    { id, projectId }: Pick<DraftState, 'id' | 'projectId'>,
  ) {
    const note = shelf.find(id);
    this.base = note?.body ?? null;
    this.seen = shelf.seen();
    this.isOnlyAuthor = !note;
    this.state = note
      ? { id, projectId: note.projectId, text: note.body, status: 'saved' }
      : { id, projectId, text: '', status: 'new' };
  }

  readonly subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  get isUnsaved() {
    return this.state.status === 'typing' || this.state.status === 'tooLong';
  }

  type(text: string) {
    const showsStored = !this.isUnsaved && this.stored?.body === this.base;
    if (showsStored && this.shelf.now() - this.replacedAt > NOTICING_MS) {
      this.seen = this.shelf.seen();
    }
    this.set({ text, status: fitsLength(text, NOTES_MAX) ? 'typing' : 'tooLong' });
  }

  /** With the `seen` of when the typing began, so that text which came meanwhile is kept too. */
  save() {
    const { id, text, status } = this.state;
    if (status !== 'typing') return;
    if (!this.stored) return this.create();
    if (text !== this.base && !this.write(updating('note', id, { body: text }))) return;
    this.base = text;
    this.set({ status: 'saved' });
    this.refresh();
  }

  /** Puts another version in the editor, and keeps the present text as a version in turn. */
  swapIn(body: string) {
    this.save();
    if (this.isUnsaved) return false;
    const isSwapped = this.shelf.save(updating('note', this.state.id, { body }), SEEN_NOTHING);
    this.refresh();
    return isSwapped;
  }

  /** What `resume` needs if the app ends before a save has reached storage. */
  get typing() {
    return { text: this.state.text, base: this.base };
  }

  resume({ text, base }: NoteDraft['typing']) {
    if (text === this.state.text) return;
    const wasRewritten = this.base !== null && this.base !== base;
    if (!wasRewritten || !this.swapIn(text)) this.type(text);
  }

  file(projectId: string | null) {
    this.set({ projectId });
    if (this.stored) this.write(updating('note', this.state.id, { projectId }));
  }

  /** Follows the stored note. Its text is taken up only while nothing is unsaved. */
  refresh() {
    const note = this.stored;
    if (note && note.projectId !== this.state.projectId) this.set({ projectId: note.projectId });
    if ((note?.body ?? null) === this.base) return;
    this.isOnlyAuthor = false;
    if (this.isUnsaved) return;
    this.base = note?.body ?? null;
    this.replacedAt = this.shelf.now();
    this.set(note ? { text: note.body, status: 'saved' } : { status: 'deleted' });
  }

  /** A note that was begun here and left empty is not kept. */
  close() {
    this.save();
    const note = this.stored;
    if (this.isOnlyAuthor && note?.body.trim() === '') this.write(deleting('note', note.id));
  }

  private create() {
    const { text, projectId } = this.state;
    if (text.trim() === '') return this.set({ status: 'new' });
    // A deleted note stays deleted, so what was typed into it becomes a note of its own.
    const id = this.isOnlyAuthor && this.base === null ? this.state.id : this.shelf.newId();
    const home = projectId && this.shelf.hasProject(projectId) ? projectId : null;
    if (!this.write(creating('note', id, { body: text, projectId: home }))) return;
    this.base = text;
    this.set({ id, projectId: home, status: 'saved' });
  }

  private get stored() {
    return this.shelf.find(this.state.id);
  }

  private write(intent: Intent) {
    return this.shelf.save(intent, this.seen);
  }

  private set(change: Partial<DraftState>) {
    this.state = { ...this.state, ...change };
    for (const listener of this.listeners) listener();
  }
}
