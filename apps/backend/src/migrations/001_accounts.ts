import type { Knex } from 'knex';

const owner = (table: Knex.CreateTableBuilder) =>
  table.uuid('user_id').notNullable().references('users.id').onDelete('cascade');

export async function up(db: Knex) {
  await db.schema
    .createTable('users', (table) => {
      table.uuid('id').primary().defaultTo(db.fn.uuid());
      table.text('email').notNullable().unique();
      table.text('password_hash');
      table.text('locale').notNullable();
      table.integer('do_now_limit').notNullable();
      table.timestamp('pro_until');
      table.bigint('version').notNullable().defaultTo(0);
      table.integer('version_token').notNullable().defaultTo(0);
      table.json('stamps').notNullable().defaultTo('{}');
      table.timestamps(true, true);
    })
    .createTable('sessions', (table) => {
      table.uuid('id').primary().defaultTo(db.fn.uuid());
      owner(table).index();
      table.text('token_hash').notNullable().unique();
      table.text('device_name');
      table.timestamp('last_used_at').notNullable().defaultTo(db.fn.now());
    })
    .createTable('known_clients', (table) => {
      owner(table);
      table.text('client_hash').notNullable();
      table.timestamp('signed_in_at').notNullable().defaultTo(db.fn.now());
      table.primary(['user_id', 'client_hash']);
    })
    .createTable('sign_in_codes', (table) => {
      table.uuid('id').primary().defaultTo(db.fn.uuid());
      table.text('email').notNullable().index();
      table.text('code_hash').notNullable();
      table.integer('tries_by_known').notNullable().defaultTo(0);
      table.integer('tries_by_others').notNullable().defaultTo(0);
      table.timestamp('created_at').notNullable().defaultTo(db.fn.now());
    })
    // The last two have the shapes that rate-limiter-flexible and socket.io's adapter ask for.
    .createTable('rate_limits', (table) => {
      table.string('key').primary();
      table.integer('points').notNullable().defaultTo(0);
      table.bigint('expire');
    })
    .createTable('socket_io_attachments', (table) => {
      table.bigIncrements('id');
      table.timestamp('created_at').defaultTo(db.fn.now());
      table.binary('payload');
    });
}

export async function down(db: Knex) {
  await db.schema
    .dropTable('socket_io_attachments')
    .dropTable('rate_limits')
    .dropTable('sign_in_codes')
    .dropTable('known_clients')
    .dropTable('sessions')
    .dropTable('users');
}
