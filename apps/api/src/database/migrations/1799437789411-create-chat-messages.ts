import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateChatMessages implements MigrationInterface {
  name = 'CreateChatMessages1799437789411';

  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE "chat_messages" (
        "id" uuid NOT NULL,
        "userId" uuid NOT NULL,
        "role" text NOT NULL,
        "text" text NOT NULL,
        "content" jsonb,
        "plantReferences" jsonb NOT NULL DEFAULT '[]',
        "hidden" boolean NOT NULL DEFAULT false,
        "createdAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        CONSTRAINT "CHK_a8c8ef00566fa0f9415710c913" CHECK ((role = 'assistant') = (content IS NOT NULL)),
        CONSTRAINT "PK_40c55ee0e571e268b0d3cd37d10" PRIMARY KEY ("id")
      )
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_983b2677b299676748c1039921" ON "chat_messages" ("userId", "createdAt", "id")
    `);
    await queryRunner.query(`
      ALTER TABLE "chat_messages"
      ADD CONSTRAINT "FK_43d968962b9e24e1e3517c0fbff" FOREIGN KEY ("userId") REFERENCES "users" ("id") ON DELETE CASCADE ON UPDATE NO ACTION
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE "chat_messages"
      DROP CONSTRAINT "FK_43d968962b9e24e1e3517c0fbff"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_983b2677b299676748c1039921"
    `);
    await queryRunner.query(`
      DROP TABLE "chat_messages"
    `);
  }
}
