import type { z } from 'zod';
import type { Quadrant } from '../matrix/quadrants';
import type { SCHEMAS } from './records';
import type { User } from './user';

export type Entity = keyof typeof SCHEMAS;
/** What an account holds many of: every entity but the user. */
export type ItemEntity = Exclude<Entity, 'user'>;
export type FieldsOf<E extends Entity> = z.output<(typeof SCHEMAS)[E]>;

interface Item {
  id: string;
  userId: string;
  createdAt: string;
  updatedAt: string;
}

export type Task = Item & FieldsOf<'task'> & { quadrant: Quadrant };
export type Step = Item & FieldsOf<'step'>;
export type Project = Item & FieldsOf<'project'>;
export type Note = Item & FieldsOf<'note'>;
export type Contact = Item & FieldsOf<'contact'>;
export type Activity = Item & FieldsOf<'activity'>;
export type Suggestion = Item & FieldsOf<'suggestion'>;

export interface Records {
  user: User;
  project: Project;
  contact: Contact;
  task: Task;
  step: Step;
  note: Note;
  activity: Activity;
  suggestion: Suggestion;
}

export type AnyRecord = Records[Entity];
export type Values = Readonly<Record<string, unknown>>;

/** A record as plain values, for code that is driven by the table below. */
export const valuesOf = (record: AnyRecord) => record as unknown as Values;

export interface Link {
  field: string;
  to: readonly ItemEntity[];
  /** What happens to the row that holds the link when its target is deleted. */
  onDelete: 'unlink' | 'delete';
}

interface EntityRules {
  /** The name of its route and of its table. */
  plural: string;
  /** What a create may leave out. */
  defaults: Values;
  links: readonly Link[];
  /** Fields that merge as one, under the name of the first. */
  groups?: readonly (readonly [string, ...string[]])[];
  /** The field whose losing side of a conflict is kept as a note. */
  keptText?: string;
  /** The field that the first edit of an action must change. */
  lifecycle?: string;
  needsPro?: (fields: Values) => boolean;
}

/** Drives the device, the server and the API fake. Parents come before their children. */
export const ENTITIES: Record<Entity, EntityRules> = {
  user: { plural: 'users', defaults: {}, links: [] },
  project: {
    plural: 'projects',
    defaults: { status: 'ACTIVE' },
    links: [],
  },
  contact: {
    plural: 'contacts',
    defaults: { company: null, email: null, phone: null },
    links: [],
    needsPro: () => true,
  },
  task: {
    plural: 'tasks',
    defaults: {
      notes: null,
      important: false,
      urgent: false,
      status: 'OPEN',
      completedAt: null,
      dueDate: null,
      delegateTo: null,
      projectId: null,
      contactId: null,
      sourceRef: null,
      lastReviewedAt: null,
      waitingFor: null,
      repeat: null,
    },
    links: [
      { field: 'projectId', to: ['project'], onDelete: 'unlink' },
      { field: 'contactId', to: ['contact'], onDelete: 'unlink' },
    ],
    groups: [
      ['important', 'urgent'],
      ['status', 'completedAt'],
    ],
    keptText: 'notes',
    lifecycle: 'status',
  },
  step: {
    plural: 'steps',
    defaults: { done: false, position: 0 },
    links: [{ field: 'taskId', to: ['task'], onDelete: 'delete' }],
  },
  note: {
    plural: 'notes',
    defaults: { projectId: null, conflictOf: null },
    links: [
      { field: 'projectId', to: ['project'], onDelete: 'unlink' },
      { field: 'conflictOf', to: ['task', 'note'], onDelete: 'delete' },
    ],
    keptText: 'body',
  },
  activity: {
    plural: 'activities',
    defaults: {},
    links: [{ field: 'contactId', to: ['contact'], onDelete: 'delete' }],
    needsPro: () => true,
  },
  suggestion: {
    plural: 'suggestions',
    defaults: { taskId: null, payload: {}, state: 'PROPOSED', failure: null },
    links: [{ field: 'taskId', to: ['task'], onDelete: 'unlink' }],
    groups: [['state', 'failure']],
    lifecycle: 'state',
    needsPro: (fields) => fields.origin === 'VOICE',
  },
};

export const ENTITY_NAMES = Object.keys(ENTITIES) as [Entity, ...Entity[]];
export const ITEM_ENTITIES = ENTITY_NAMES.filter((entity) => entity !== 'user');

/** Every link that can point at a row of `target`. */
export const linksTo = (target: Entity) =>
  ITEM_ENTITIES.flatMap((entity) =>
    ENTITIES[entity].links
      .filter((link) => link.to.some((name) => name === target))
      .map((link) => ({ entity, ...link })),
  );

/** `field` and the fields that merge as one with it. */
export const groupOf = (entity: Entity, field: string): readonly [string, ...string[]] =>
  ENTITIES[entity].groups?.find((group) => group.includes(field)) ?? [field];
