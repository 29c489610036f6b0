import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddSoilAndHoliday implements MigrationInterface {
  name = 'AddSoilAndHoliday1799440229664';

  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE "holiday_links" (
        "id" uuid NOT NULL,
        "gardenId" uuid NOT NULL,
        "tokenHash" text NOT NULL,
        "startsOn" date NOT NULL,
        "endsOn" date NOT NULL,
        CONSTRAINT "UQ_52cee84f72d3eccd3a46f70f4ad" UNIQUE ("gardenId"),
        CONSTRAINT "UQ_3a58c02078e9f540d51cf1c2cea" UNIQUE ("tokenHash"),
        CONSTRAINT "CHK_c2930d352cda51fc3ec4b014a8" CHECK ("startsOn" <= "endsOn"),
        CONSTRAINT "PK_536927ade6844ef76c652496358" PRIMARY KEY ("id")
      )
    `);
    await queryRunner.query(`
      CREATE TABLE "holiday_completions" (
        "taskId" uuid NOT NULL,
        "linkId" uuid NOT NULL,
        "completedAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_3bf72a04ba26f90ce5839bad60a" PRIMARY KEY ("taskId")
      )
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_68272552ef55ba15e528541dbb" ON "holiday_completions" ("linkId")
    `);
    await queryRunner.query(`
      ALTER TABLE "tasks"
      ADD "missedRain" jsonb
    `);
    await queryRunner.query(`
      ALTER TABLE "tasks"
      ADD "moistUntil" date
    `);
    await queryRunner.query(`
      ALTER TABLE "tasks"
      ADD "intervalDueOn" date
    `);
    await queryRunner.query(`
      ALTER TABLE "tasks"
      ADD "intervalDays" smallint
    `);
    await queryRunner.query(`
      ALTER TABLE "gardens"
      ADD "soilAwareWatering" boolean NOT NULL DEFAULT false
    `);
    await queryRunner.query(`
      ALTER TABLE "plants"
      ADD "isInGround" boolean NOT NULL DEFAULT false
    `);
    await queryRunner.query(`
      ALTER TABLE "forecasts"
      ADD "weatherSeries" jsonb NOT NULL DEFAULT '[]'
    `);
    await queryRunner.query(`
      ALTER TABLE "forecasts"
      ADD "fetchedOn" date
    `);
    await queryRunner.query(`
      ALTER TABLE "holiday_links"
      ADD CONSTRAINT "FK_52cee84f72d3eccd3a46f70f4ad" FOREIGN KEY ("gardenId") REFERENCES "gardens" ("id") ON DELETE CASCADE ON UPDATE NO ACTION
    `);
    await queryRunner.query(`
      ALTER TABLE "holiday_completions"
      ADD CONSTRAINT "FK_3bf72a04ba26f90ce5839bad60a" FOREIGN KEY ("taskId") REFERENCES "tasks" ("id") ON DELETE CASCADE ON UPDATE NO ACTION
    `);
    await queryRunner.query(`
      ALTER TABLE "holiday_completions"
      ADD CONSTRAINT "FK_68272552ef55ba15e528541dbb5" FOREIGN KEY ("linkId") REFERENCES "holiday_links" ("id") ON DELETE CASCADE ON UPDATE NO ACTION
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE "holiday_completions"
      DROP CONSTRAINT "FK_68272552ef55ba15e528541dbb5"
    `);
    await queryRunner.query(`
      ALTER TABLE "holiday_completions"
      DROP CONSTRAINT "FK_3bf72a04ba26f90ce5839bad60a"
    `);
    await queryRunner.query(`
      ALTER TABLE "holiday_links"
      DROP CONSTRAINT "FK_52cee84f72d3eccd3a46f70f4ad"
    `);
    await queryRunner.query(`
      ALTER TABLE "forecasts"
      DROP COLUMN "fetchedOn"
    `);
    await queryRunner.query(`
      ALTER TABLE "forecasts"
      DROP COLUMN "weatherSeries"
    `);
    await queryRunner.query(`
      ALTER TABLE "plants"
      DROP COLUMN "isInGround"
    `);
    await queryRunner.query(`
      ALTER TABLE "gardens"
      DROP COLUMN "soilAwareWatering"
    `);
    await queryRunner.query(`
      ALTER TABLE "tasks"
      DROP COLUMN "intervalDays"
    `);
    await queryRunner.query(`
      ALTER TABLE "tasks"
      DROP COLUMN "intervalDueOn"
    `);
    await queryRunner.query(`
      ALTER TABLE "tasks"
      DROP COLUMN "moistUntil"
    `);
    await queryRunner.query(`
      ALTER TABLE "tasks"
      DROP COLUMN "missedRain"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_68272552ef55ba15e528541dbb"
    `);
    await queryRunner.query(`
      DROP TABLE "holiday_completions"
    `);
    await queryRunner.query(`
      DROP TABLE "holiday_links"
    `);
  }
}
