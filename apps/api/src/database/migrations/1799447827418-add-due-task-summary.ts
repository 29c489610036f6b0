import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddDueTaskSummary implements MigrationInterface {
  name = 'AddDueTaskSummary1799447827418';

  async up(queryRunner: QueryRunner): Promise<void> {
    // Existing plans have no PLAN_VERSION in their fingerprint, so their next use fills both columns.
    await queryRunner.query(`
      ALTER TABLE agenda_plans
        ADD "dueTaskCount" integer NOT NULL DEFAULT 0,
        ADD "firstDueTaskIds" uuid[] NOT NULL DEFAULT '{}'
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('ALTER TABLE agenda_plans DROP "dueTaskCount", DROP "firstDueTaskIds"');
  }
}
