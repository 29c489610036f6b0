import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddStorageUsageAndAccountPurge implements MigrationInterface {
  name = 'AddStorageUsageAndAccountPurge1799493877853';

  async up(queryRunner: QueryRunner): Promise<void> {
    // A running server locks the user before it writes photos or reels.
    await queryRunner.query('LOCK TABLE users');
    await queryRunner.query(`
      CREATE TABLE "storage_usage" (
        "userId" uuid NOT NULL,
        "byteCount" bigint NOT NULL,
        CONSTRAINT "PK_89f686985666edf13973553d082" PRIMARY KEY ("userId")
      )
    `);
    await queryRunner.query(`
      ALTER TABLE "photos"
      ADD "byteCount" integer NOT NULL DEFAULT '0'
    `);
    await queryRunner.query(`
      ALTER TABLE "photos"
      ADD "hasCaptureDate" boolean NOT NULL DEFAULT true
    `);
    await queryRunner.query(`
      ALTER TABLE "reels"
      ADD "videoMood" text
    `);
    await queryRunner.query(`
      ALTER TABLE "users"
      ADD "deletedAt" TIMESTAMP(3) WITH TIME ZONE
    `);
    await queryRunner.query(`
      ALTER TABLE "storage_usage"
      ADD CONSTRAINT "FK_89f686985666edf13973553d082" FOREIGN KEY ("userId") REFERENCES "users" ("id") ON DELETE CASCADE ON UPDATE NO ACTION
    `);
    await queryRunner.query(`
      CREATE FUNCTION count_bytes_of_photos() RETURNS trigger LANGUAGE plpgsql
      AS $$ BEGIN
        INSERT INTO storage_usage ("userId", "byteCount")
            SELECT id, coalesce(NEW."byteCount", -OLD."byteCount")
            FROM users WHERE id = coalesce(NEW."ownerId", OLD."ownerId")
            ON CONFLICT ("userId")
            DO UPDATE SET "byteCount" = storage_usage."byteCount" + EXCLUDED."byteCount";
        RETURN NULL;
      END $$
    `);
    await queryRunner.query(`
      CREATE TRIGGER count_bytes_of_photos AFTER INSERT OR DELETE ON photos FOR EACH ROW EXECUTE FUNCTION count_bytes_of_photos()
    `);
    await queryRunner.query(`
      CREATE FUNCTION count_bytes_of_videos() RETURNS trigger LANGUAGE plpgsql
      AS $$ BEGIN
        INSERT INTO storage_usage ("userId", "byteCount")
            SELECT id, coalesce(NEW."byteCount", -OLD."byteCount")
            FROM users WHERE id = coalesce(NEW."ownerId", OLD."ownerId")
            ON CONFLICT ("userId")
            DO UPDATE SET "byteCount" = storage_usage."byteCount" + EXCLUDED."byteCount";
        RETURN NULL;
      END $$
    `);
    await queryRunner.query(`
      CREATE TRIGGER count_bytes_of_videos AFTER INSERT OR DELETE ON videos FOR EACH ROW EXECUTE FUNCTION count_bytes_of_videos()
    `);
    // The sizes of stored photos are estimated, since a migration cannot read the media store.
    await queryRunner.query(`
      UPDATE photos
      SET "byteCount" = width::int * height / 4, "hasCaptureDate" = "takenAt" <> "createdAt";

      UPDATE reels SET "videoMood" = mood WHERE state = 'ready';

      INSERT INTO storage_usage ("userId", "byteCount")
      SELECT "ownerId", sum("byteCount") FROM (
        SELECT "ownerId", "byteCount" FROM photos UNION ALL SELECT "ownerId", "byteCount" FROM videos
      ) media GROUP BY "ownerId"
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP FUNCTION count_bytes_of_photos CASCADE
    `);
    await queryRunner.query(`
      DROP FUNCTION count_bytes_of_videos CASCADE
    `);
    await queryRunner.query(`
      ALTER TABLE "storage_usage"
      DROP CONSTRAINT "FK_89f686985666edf13973553d082"
    `);
    await queryRunner.query(`
      ALTER TABLE "users"
      DROP COLUMN "deletedAt"
    `);
    await queryRunner.query(`
      ALTER TABLE "reels"
      DROP COLUMN "videoMood"
    `);
    await queryRunner.query(`
      ALTER TABLE "photos"
      DROP COLUMN "hasCaptureDate"
    `);
    await queryRunner.query(`
      ALTER TABLE "photos"
      DROP COLUMN "byteCount"
    `);
    await queryRunner.query(`
      DROP TABLE "storage_usage"
    `);
  }
}
