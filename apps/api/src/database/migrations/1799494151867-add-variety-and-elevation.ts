import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddVarietyAndElevation implements MigrationInterface {
  name = 'AddVarietyAndElevation1799494151867';

  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE "gardens"
      ADD "elevationM" smallint
    `);
    await queryRunner.query(`
      ALTER TABLE "plants"
      ADD "variety" text
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE "plants"
      DROP COLUMN "variety"
    `);
    await queryRunner.query(`
      ALTER TABLE "gardens"
      DROP COLUMN "elevationM"
    `);
  }
}
