import type { Knex } from 'knex';

type Table = Knex.CreateTableBuilder;

const owner = (table: Table) =>
  table.uuid('user_id').notNullable().references('users.id').onDelete('cascade');

/** A deleted item stays as a tombstone with its content blanked, so `required` binds live rows. */
function item(db: Knex, table: Table, ...required: string[]) {
  owner(table);
  table.uuid('id').notNullable();
  // The account version that last wrote the row, and the row's size in a page of changes.
  table.bigint('version').notNullable();
  table.integer('bytes').notNullable();
  table.timestamps();
  table.timestamp('deleted_at');
  // When and by which device each field was last written.
  table.json('stamps').notNullable();
  table.primary(['user_id', 'id']);
  // Every row meets the predicate. It keeps the index to queries that repeat it: for a lookup by
  // id, the planner would otherwise walk it through all of an account's rows.
  table.index(['user_id', 'version'], undefined, { predicate: db.whereRaw('version > 0') });
  table.check(`deleted_at is not null or (created_at, updated_at, ${required}) is not null`);
}

function link(db: Knex, table: Table, column: string, target?: string) {
  table.uuid(column);
  table.index(['user_id', column], undefined, { predicate: db.whereNotNull(column) });
  if (target) table.foreign(['user_id', column]).references(['user_id', 'id']).inTable(target);
}

export async function up(db: Knex) {
  await db.schema
    .createTable('projects', (table) => {
      item(db, table, 'name', 'status');
      table.text('name');
      table.text('status');
    })
    .createTable('contacts', (table) => {
      item(db, table, 'name');
      table.text('name');
      table.text('company');
      table.text('email');
      table.text('phone');
    })
    .createTable('tasks', (table) => {
      item(db, table, 'title', 'important', 'urgent', 'quadrant', 'status');
      table.text('title');
      table.text('notes');
      table.boolean('important');
      table.boolean('urgent');
      table.text('quadrant');
      table.text('status');
      table.timestamp('completed_at');
      table.date('due_date');
      table.text('delegate_to');
      link(db, table, 'project_id', 'projects');
      link(db, table, 'contact_id', 'contacts');
      table.text('source_ref');
      table.timestamp('last_reviewed_at');
      table.text('waiting_for');
      table.json('repeat');
      table.index(['user_id', 'quadrant'], 'tasks_in_limited_quadrants', {
        predicate: db.whereRaw(`status = 'OPEN' and quadrant <> 'LATER'`),
      });
    })
    .createTable('steps', (table) => {
      item(db, table, 'task_id', 'title', 'done', 'position');
      link(db, table, 'task_id', 'tasks');
      table.text('title');
      table.boolean('done');
      table.integer('position');
    })
    .createTable('notes', (table) => {
      item(db, table, 'body');
      link(db, table, 'project_id', 'projects');
      table.text('body');
      link(db, table, 'conflict_of');
    })
    .createTable('activities', (table) => {
      item(db, table, 'contact_id', 'kind', 'summary', 'occurred_at');
      link(db, table, 'contact_id', 'contacts');
      table.text('kind');
      table.text('summary');
      table.timestamp('occurred_at');
    })
    .createTable('suggestions', (table) => {
      item(db, table, 'origin', 'action', 'payload', 'state');
      table.text('origin');
      table.text('action');
      link(db, table, 'task_id', 'tasks');
      table.json('payload');
      table.text('state');
      table.json('failure');
    })
    .createTable('versions', (table) => {
      owner(table);
      table.bigint('version').notNullable();
      table.integer('token').notNullable();
      // The device that wrote this version, and the version up to which its queue had emptied.
      table.uuid('device_id');
      table.bigint('device_seen');
      table.primary(['user_id', 'version']);
    })
    .createTable('receipts', (table) => {
      owner(table);
      table.uuid('edit_id').notNullable();
      table.bigint('version').notNullable();
      table.json('error');
      table.primary(['user_id', 'edit_id']);
    });
}

export async function down(db: Knex) {
  await db.schema
    .dropTable('receipts')
    .dropTable('versions')
    .dropTable('suggestions')
    .dropTable('activities')
    .dropTable('notes')
    .dropTable('steps')
    .dropTable('tasks')
    .dropTable('contacts')
    .dropTable('projects');
}
