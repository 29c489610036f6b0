import type { MigrationInterface, QueryRunner } from 'typeorm';

export class NotifyAchievementChanges implements MigrationInterface {
  name = 'NotifyAchievementChanges1799498100000';

  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE FUNCTION notify_plant_count_change() RETURNS trigger LANGUAGE plpgsql
      AS $$ BEGIN
        PERFORM pg_notify('achievements_change', NEW.id::text)
        WHERE NEW."plantCount" <> OLD."plantCount" AND NEW.visibility <> 'private';
        RETURN NULL;
      END $$
    `);
    await queryRunner.query(`
      CREATE TRIGGER notify_plant_count_change AFTER UPDATE OF "plantCount" ON gardens
      FOR EACH ROW EXECUTE FUNCTION notify_plant_count_change()
    `);
    await queryRunner.query(`
      CREATE FUNCTION notify_score_change() RETURNS trigger LANGUAGE plpgsql
      AS $$ BEGIN
        PERFORM pg_notify('achievements_change', id::text) FROM gardens
        WHERE NEW IS DISTINCT FROM OLD AND "ownerId" = NEW."userId" AND visibility <> 'private';
        RETURN NULL;
      END $$
    `);
    await queryRunner.query(`
      CREATE TRIGGER notify_score_change AFTER UPDATE OF "lastStreakDays", score ON score_totals
      FOR EACH ROW EXECUTE FUNCTION notify_score_change()
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP FUNCTION notify_plant_count_change, notify_score_change CASCADE');
  }
}
