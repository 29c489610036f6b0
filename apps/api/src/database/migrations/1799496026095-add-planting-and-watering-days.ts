import type { MigrationInterface, QueryRunner } from 'typeorm';
import releasedWateringDays from './watering-days-0.2.0.json';

export class AddPlantingAndWateringDays implements MigrationInterface {
  name = 'AddPlantingAndWateringDays1799496026095';

  async up(queryRunner: QueryRunner): Promise<void> {
    // Gardens come first, which is the order in which a running server takes its locks.
    await queryRunner.query(`
      ALTER TABLE "gardens"
      ADD "wateringWeekdays" smallint array NOT NULL DEFAULT '{3,7}',
      ALTER COLUMN "soilAwareWatering" SET DEFAULT true
    `);
    await queryRunner.query(`UPDATE "gardens" SET "soilAwareWatering" = true`);
    await queryRunner.query(`
      ALTER TABLE "plants"
      ADD "potSize" text,
      ADD "isEstablished" boolean NOT NULL DEFAULT false,
      ADD "hasCustomInterval" boolean NOT NULL DEFAULT false,
      ALTER COLUMN "intervalSeason" DROP NOT NULL
    `);
    // An interval was typed unless it is what 0.2.0 prefilled in the season in which it was last set
    // or confirmed. The JSON file holds each sheet's intervals from spring to winter.
    await queryRunner.query(
      `UPDATE "plants" SET "hasCustomInterval" = true
       WHERE "wateringEveryDays" <> coalesce(($1::jsonb -> "speciesName"
         ->> (array_position('{spring,summer,autumn,winter}'::text[], "intervalSeason") - 1))::int, 7)`,
      [JSON.stringify(releasedWateringDays)],
    );
    await queryRunner.query(
      `ALTER TABLE "plants" ALTER COLUMN "hasCustomInterval" SET DEFAULT true`,
    );
    // The form asked "Ground or pot?" only in the open, and stored a hidden default elsewhere.
    await queryRunner.query(
      `UPDATE "plants" SET "isInGround" = false WHERE "isInGround" AND exposure <> 'open'`,
    );
    await queryRunner.query(`
      ALTER TABLE "tasks"
      ADD "wateringReason" text,
      ADD "wateringCycle" jsonb
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE "gardens"
      DROP COLUMN "wateringWeekdays",
      ALTER COLUMN "soilAwareWatering" SET DEFAULT false
    `);
    await queryRunner.query(
      `UPDATE "plants" SET "intervalSeason" = 'summer' WHERE "intervalSeason" IS NULL`,
    );
    await queryRunner.query(`
      ALTER TABLE "plants"
      DROP COLUMN "potSize",
      DROP COLUMN "isEstablished",
      DROP COLUMN "hasCustomInterval",
      ALTER COLUMN "intervalSeason" SET NOT NULL
    `);
    await queryRunner.query(`
      ALTER TABLE "tasks"
      DROP COLUMN "wateringReason",
      DROP COLUMN "wateringCycle"
    `);
  }
}
