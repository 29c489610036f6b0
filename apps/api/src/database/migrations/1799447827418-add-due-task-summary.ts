import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddDueTaskSummary implements MigrationInterface {
  name = 'AddDueTaskSummary1799447827418';

  async up(queryRunner: QueryRunner): Promise<void> {
    // A fingerprint begins with the date that the garden was planned for.
    await queryRunner.query(`
      ALTER TABLE agenda_plans
        ADD "dueTaskCount" integer NOT NULL DEFAULT 0,
        ADD "firstDueTaskIds" uuid[] NOT NULL DEFAULT '{}';

      UPDATE agenda_plans SET ("dueTaskCount", "firstDueTaskIds") = (
        SELECT count(*), coalesce(
          (array_agg(id ORDER BY origin = 'frost' DESC, origin = 'season', "dueOn", id))[1:5], '{}')
        FROM tasks
        WHERE "gardenId" = agenda_plans."gardenId" AND "closedOn" IS NULL AND state <> 'skipped'
          AND "dueOn" <= left(fingerprint, 10)::date
      )
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('ALTER TABLE agenda_plans DROP "dueTaskCount", DROP "firstDueTaskIds"');
  }
}
