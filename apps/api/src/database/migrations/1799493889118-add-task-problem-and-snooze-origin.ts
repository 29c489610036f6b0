import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddTaskProblemAndSnoozeOrigin implements MigrationInterface {
  name = 'AddTaskProblemAndSnoozeOrigin1799493889118';

  async up(queryRunner: QueryRunner): Promise<void> {
    // A running server writes these tables in any order, but each transaction reads `gardens` first.
    await queryRunner.query('LOCK TABLE gardens');
    await queryRunner.query(`
      ALTER TABLE tasks ADD "problemCode" text, ADD "snoozedFrom" date;
      ALTER TABLE diagnoses ADD "isWorsening" boolean NOT NULL DEFAULT false;
      ALTER TABLE plants ADD "isWorsening" boolean NOT NULL DEFAULT false;
      CREATE INDEX open_tasks_by_plant ON tasks ("plantId", "gardenId") WHERE "closedOn" IS NULL;
      CREATE INDEX "IDX_ac01d2b049ac218a30bf890d91" ON tasks ("plantId", "windowEndsOn")
        WHERE state = 'done' AND "windowEndsOn" IS NOT NULL;

      UPDATE tasks SET "problemCode" = diagnoses."problemCode"
      FROM diagnoses WHERE diagnoses.id = "diagnosisId";

      WITH changes AS (
        SELECT "diagnosisId", "sequenceNumber", checks.severity - coalesce(
          lag(checks.severity) OVER (PARTITION BY "diagnosisId" ORDER BY "sequenceNumber"),
          diagnoses.severity) AS change
        FROM recovery_checks checks JOIN diagnoses ON diagnoses.id = "diagnosisId"
        WHERE state = 'recovering'
      ), latest AS (
        SELECT DISTINCT ON ("diagnosisId") * FROM changes WHERE change <> 0
        ORDER BY "diagnosisId", "sequenceNumber" DESC
      )
      UPDATE diagnoses SET "isWorsening" = true FROM latest WHERE id = "diagnosisId" AND change > 0;

      UPDATE plants SET "isWorsening" = true
      WHERE id IN (SELECT "plantId" FROM diagnoses WHERE "isWorsening")
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP INDEX open_tasks_by_plant, "IDX_ac01d2b049ac218a30bf890d91";
      ALTER TABLE plants DROP "isWorsening";
      ALTER TABLE diagnoses DROP "isWorsening";
      ALTER TABLE tasks DROP "problemCode", DROP "snoozedFrom"
    `);
  }
}
