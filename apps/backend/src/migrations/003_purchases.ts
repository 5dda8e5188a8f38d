import type { Knex } from 'knex';

export async function up(db: Knex) {
  await db.schema.createTable('purchases', (table) => {
    table.text('store').notNullable();
    table.text('key').notNullable();
    table.primary(['store', 'key']);
    table.uuid('user_id').notNullable().index().references('users.id').onDelete('cascade');
    table.boolean('is_sandbox').notNullable();
    table.boolean('is_replaced').notNullable().defaultTo(false);
    table.boolean('renews').notNullable();
    table.timestamp('expires_at').notNullable();
    table.timestamp('grants_until').notNullable();
    table.timestamp('checked_at').notNullable();
    table.timestamp('next_check_at').notNullable().index();
  });
}

export async function down(db: Knex) {
  await db.schema.dropTable('purchases');
}
