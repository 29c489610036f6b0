import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddSpeciesSuggestions implements MigrationInterface {
  name = 'AddSpeciesSuggestions1799497826052';

  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE "forum_topic_photos" (
        "topicId" uuid NOT NULL,
        "position" smallint NOT NULL,
        "photoId" uuid NOT NULL,
        CONSTRAINT "PK_e6e586f9db51e2fb39c84696d7d" PRIMARY KEY ("topicId", "position")
      )
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_c5222a35de0b648e6db5f0e9a1" ON "forum_topic_photos" ("photoId")
    `);
    await queryRunner.query(`
      ALTER TABLE "forum_topics"
      ADD "acceptedSpeciesName" text
    `);
    await queryRunner.query(`
      ALTER TABLE "forum_replies"
      ADD "speciesName" text
    `);
    await queryRunner.query(`
      ALTER TABLE "users"
      ADD "allowsPhotoTraining" boolean NOT NULL DEFAULT false
    `);
    await queryRunner.query(`
      CREATE UNIQUE INDEX "IDX_044092c53f9009f158cae0a5f0" ON "forum_replies" ("topicId", "authorId")
      WHERE
        "speciesName" IS NOT NULL
    `);
    await queryRunner.query(`
      ALTER TABLE "forum_topic_photos"
      ADD CONSTRAINT "FK_daaf9e4cfe27d2e97a247404be2" FOREIGN KEY ("topicId") REFERENCES "forum_topics" ("id") ON DELETE CASCADE ON UPDATE NO ACTION
    `);
    await queryRunner.query(`
      ALTER TABLE "forum_topic_photos"
      ADD CONSTRAINT "FK_c5222a35de0b648e6db5f0e9a14" FOREIGN KEY ("photoId") REFERENCES "photos" ("id") ON DELETE NO ACTION ON UPDATE NO ACTION
      DEFERRABLE INITIALLY DEFERRED
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE "forum_topic_photos"
      DROP CONSTRAINT "FK_c5222a35de0b648e6db5f0e9a14"
    `);
    await queryRunner.query(`
      ALTER TABLE "forum_topic_photos"
      DROP CONSTRAINT "FK_daaf9e4cfe27d2e97a247404be2"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_044092c53f9009f158cae0a5f0"
    `);
    await queryRunner.query(`
      ALTER TABLE "users"
      DROP COLUMN "allowsPhotoTraining"
    `);
    await queryRunner.query(`
      ALTER TABLE "forum_replies"
      DROP COLUMN "speciesName"
    `);
    await queryRunner.query(`
      ALTER TABLE "forum_topics"
      DROP COLUMN "acceptedSpeciesName"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_c5222a35de0b648e6db5f0e9a1"
    `);
    await queryRunner.query(`
      DROP TABLE "forum_topic_photos"
    `);
  }
}
