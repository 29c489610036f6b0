import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateReels implements MigrationInterface {
  name = 'CreateReels1799437998924';

  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE "videos" (
        "id" uuid NOT NULL,
        "ownerId" uuid NOT NULL,
        "byteCount" integer NOT NULL,
        "createdAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_e4c86c0cf95aff16e9fb8220f6b" PRIMARY KEY ("id")
      )
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_d2dd5aa0094ea865a098c3eeb7" ON "videos" ("ownerId")
    `);
    await queryRunner.query(`
      CREATE TABLE "reels" (
        "id" uuid NOT NULL,
        "ownerId" uuid NOT NULL,
        "template" text NOT NULL,
        "photoIds" uuid array NOT NULL,
        "mood" text NOT NULL,
        "state" text NOT NULL,
        "percent" smallint NOT NULL,
        "failureCode" text,
        "attemptId" uuid,
        "attemptCount" smallint NOT NULL,
        "heartbeatAt" TIMESTAMP(3) WITH TIME ZONE,
        "videoId" uuid,
        "createdAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        CONSTRAINT "CHK_0ac399fc33d1ace52b61b5469f" CHECK ((state = 'failed') = ("failureCode" IS NOT NULL)),
        CONSTRAINT "CHK_5968dba848c7f90f7575c0fdf3" CHECK (
          state <> 'rendering'
          OR "heartbeatAt" IS NOT NULL
        ),
        CONSTRAINT "CHK_d7e2072a3fe49d2768b95b50fd" CHECK (
          state <> 'ready'
          OR "videoId" IS NOT NULL
        ),
        CONSTRAINT "PK_e5ecdc818bad986f1eb0a5d7a2d" PRIMARY KEY ("id")
      )
    `);
    await queryRunner.query(`
      CREATE UNIQUE INDEX "IDX_351ac99a1ed0d635eaaf6358aa" ON "reels" ("videoId")
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_981b413ad3923b172e3652e204" ON "reels" ("heartbeatAt")
      WHERE
        state = 'rendering'
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_b14c1585c0971ca39d4ffe92db" ON "reels" ("ownerId", "createdAt", "id")
    `);
    await queryRunner.query(`
      CREATE TABLE "reel_uploads" (
        "reelId" uuid NOT NULL,
        "photoId" uuid NOT NULL,
        CONSTRAINT "PK_490a17cf6517c73d3ad66985b1f" PRIMARY KEY ("reelId", "photoId")
      )
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_8abf43f937b5a8eacda68ab92e" ON "reel_uploads" ("photoId")
    `);
    await queryRunner.query(`
      ALTER TABLE "posts"
      ADD "videoId" uuid
    `);
    await queryRunner.query(`
      CREATE UNIQUE INDEX "IDX_d280666b28cb7fada5c7a0defc" ON "posts" ("videoId")
      WHERE
        "videoId" IS NOT NULL
    `);
    await queryRunner.query(`
      ALTER TABLE "videos"
      ADD CONSTRAINT "FK_d2dd5aa0094ea865a098c3eeb7e" FOREIGN KEY ("ownerId") REFERENCES "users" ("id") ON DELETE CASCADE ON UPDATE NO ACTION
    `);
    await queryRunner.query(`
      ALTER TABLE "posts"
      ADD CONSTRAINT "FK_fc1c107d5bae6bdb951c86bc4dc" FOREIGN KEY ("videoId") REFERENCES "videos" ("id") ON DELETE NO ACTION ON UPDATE NO ACTION
      DEFERRABLE INITIALLY DEFERRED
    `);
    await queryRunner.query(`
      ALTER TABLE "reels"
      ADD CONSTRAINT "FK_40672beb3a2642407c77653d2a7" FOREIGN KEY ("ownerId") REFERENCES "users" ("id") ON DELETE CASCADE ON UPDATE NO ACTION
    `);
    await queryRunner.query(`
      ALTER TABLE "reels"
      ADD CONSTRAINT "FK_351ac99a1ed0d635eaaf6358aaa" FOREIGN KEY ("videoId") REFERENCES "videos" ("id") ON DELETE NO ACTION ON UPDATE NO ACTION
      DEFERRABLE INITIALLY DEFERRED
    `);
    await queryRunner.query(`
      ALTER TABLE "reel_uploads"
      ADD CONSTRAINT "FK_f3b29b8d00549f10faec7366c3c" FOREIGN KEY ("reelId") REFERENCES "reels" ("id") ON DELETE CASCADE ON UPDATE NO ACTION
    `);
    await queryRunner.query(`
      ALTER TABLE "reel_uploads"
      ADD CONSTRAINT "FK_8abf43f937b5a8eacda68ab92e2" FOREIGN KEY ("photoId") REFERENCES "photos" ("id") ON DELETE NO ACTION ON UPDATE NO ACTION
      DEFERRABLE INITIALLY DEFERRED
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE "reel_uploads"
      DROP CONSTRAINT "FK_8abf43f937b5a8eacda68ab92e2"
    `);
    await queryRunner.query(`
      ALTER TABLE "reel_uploads"
      DROP CONSTRAINT "FK_f3b29b8d00549f10faec7366c3c"
    `);
    await queryRunner.query(`
      ALTER TABLE "reels"
      DROP CONSTRAINT "FK_351ac99a1ed0d635eaaf6358aaa"
    `);
    await queryRunner.query(`
      ALTER TABLE "reels"
      DROP CONSTRAINT "FK_40672beb3a2642407c77653d2a7"
    `);
    await queryRunner.query(`
      ALTER TABLE "posts"
      DROP CONSTRAINT "FK_fc1c107d5bae6bdb951c86bc4dc"
    `);
    await queryRunner.query(`
      ALTER TABLE "videos"
      DROP CONSTRAINT "FK_d2dd5aa0094ea865a098c3eeb7e"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_d280666b28cb7fada5c7a0defc"
    `);
    await queryRunner.query(`
      ALTER TABLE "posts"
      DROP COLUMN "videoId"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_8abf43f937b5a8eacda68ab92e"
    `);
    await queryRunner.query(`
      DROP TABLE "reel_uploads"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_b14c1585c0971ca39d4ffe92db"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_981b413ad3923b172e3652e204"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_351ac99a1ed0d635eaaf6358aa"
    `);
    await queryRunner.query(`
      DROP TABLE "reels"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_d2dd5aa0094ea865a098c3eeb7"
    `);
    await queryRunner.query(`
      DROP TABLE "videos"
    `);
  }
}
