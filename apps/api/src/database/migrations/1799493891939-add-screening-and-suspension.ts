import type { MigrationInterface, QueryRunner } from 'typeorm';
import { NIL as NIL_UUID } from 'uuid';
import { toSearchVector } from '../text-search';

/** Accents and scripts are folded in JavaScript, so SQL alone cannot fill the column. */
async function indexExistingReplies(queryRunner: QueryRunner): Promise<void> {
  let lastId: string | undefined = NIL_UUID;
  while (lastId) {
    const replies: { id: string; body: string }[] = await queryRunner.query(
      'SELECT id, body FROM forum_replies WHERE id > $1 ORDER BY id LIMIT 1000',
      [lastId],
    );
    await queryRunner.query(
      `UPDATE forum_replies SET "searchVector" = words::tsvector
       FROM unnest($1::uuid[], $2::text[]) batch (id, words) WHERE forum_replies.id = batch.id`,
      [replies.map(({ id }) => id), replies.map(({ body }) => toSearchVector(body))],
    );
    lastId = replies.at(-1)?.id;
  }
}

export class AddScreeningAndSuspension implements MigrationInterface {
  name = 'AddScreeningAndSuspension1799493891939';

  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE "forum_replies"
      ADD "searchVector" tsvector NOT NULL DEFAULT ''
    `);
    await indexExistingReplies(queryRunner);
    await queryRunner.query(`
      ALTER TABLE "thread_messages"
      ADD "event" jsonb
    `);
    await queryRunner.query(`
      ALTER TABLE "users"
      ADD "hiddenDisplayName" text
    `);
    await queryRunner.query(`
      ALTER TABLE "users"
      ADD "suspension" jsonb
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_5c5ed0f3ffd30f889bd8b3cb47" ON "forum_replies" USING gin ("searchVector")
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_a6757f0d499baeacfdc62397df" ON "forum_replies" ("createdAt")
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_32f452189fa30ba47d722b70a9" ON "moderation_actions" ("targetId", "createdAt")
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_329bfee5f3a3ad6a09a534e71f" ON "users" ("createdAt", "id")
      WHERE
        suspension IS NOT NULL
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_b772b4c4787ae9e2d6fc5139bc" ON "users" ("role")
      WHERE
        role = 'moderator'
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP INDEX "public"."IDX_b772b4c4787ae9e2d6fc5139bc"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_329bfee5f3a3ad6a09a534e71f"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_32f452189fa30ba47d722b70a9"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_a6757f0d499baeacfdc62397df"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_5c5ed0f3ffd30f889bd8b3cb47"
    `);
    await queryRunner.query(`
      ALTER TABLE "users"
      DROP COLUMN "suspension"
    `);
    await queryRunner.query(`
      ALTER TABLE "users"
      DROP COLUMN "hiddenDisplayName"
    `);
    await queryRunner.query(`
      ALTER TABLE "thread_messages"
      DROP COLUMN "event"
    `);
    await queryRunner.query(`
      ALTER TABLE "forum_replies"
      DROP COLUMN "searchVector"
    `);
  }
}
