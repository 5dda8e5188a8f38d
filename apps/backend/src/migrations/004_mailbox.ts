import type { Knex } from 'knex';

export async function up(db: Knex) {
  await db.schema.createTable('oauth_states', (table) => {
    table.text('state_hash').primary();
    table.uuid('user_id').notNullable().references('users.id').onDelete('cascade').index();
    table.text('provider').notNullable();
    table.text('code_challenge').notNullable();
    table.timestamp('created_at').notNullable().defaultTo(db.fn.now());
  });
}

export async function down(db: Knex) {
  await db.schema.dropTable('oauth_states');
}
