import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddSeasonalCare implements MigrationInterface {
  name = 'AddSeasonalCare1799496632977';

  async up(queryRunner: QueryRunner): Promise<void> {
    // The default fills the existing gardens only, whose new tasks then start gradually.
    await queryRunner.query(`
      ALTER TABLE "gardens"
      ADD "disabledKinds" text array NOT NULL DEFAULT '{}',
      ADD "upkeepStartsOn" date DEFAULT current_date
    `);
    await queryRunner.query(`ALTER TABLE "gardens" ALTER "upkeepStartsOn" DROP DEFAULT`);
    await queryRunner.query(
      `ALTER TABLE "tasks" ADD "ownZone" text, ADD "repeat" jsonb, ADD "seriesId" uuid`,
    );
    await queryRunner.query(`
      ALTER TABLE "plants"
      ADD "summerExposure" text, ADD "careSettings" jsonb NOT NULL DEFAULT '{}'
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`ALTER TABLE "gardens" DROP "upkeepStartsOn", DROP "disabledKinds"`);
    await queryRunner.query(`ALTER TABLE "plants" DROP "careSettings", DROP "summerExposure"`);
    await queryRunner.query(`ALTER TABLE "tasks" DROP "seriesId", DROP "repeat", DROP "ownZone"`);
  }
}
