import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateDiagnoses implements MigrationInterface {
  name = 'CreateDiagnoses1799436493840';

  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE "diagnoses" (
        "id" uuid NOT NULL,
        "plantId" uuid NOT NULL,
        "photoId" uuid NOT NULL,
        "problemCode" text NOT NULL,
        "severity" smallint NOT NULL,
        "state" text NOT NULL DEFAULT 'open',
        "followUpOn" date NOT NULL,
        "diagnosedOn" date NOT NULL,
        "resolvedOn" date,
        "createdAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        CONSTRAINT "CHK_7f98448a0d4ff698d8789190cf" CHECK ((state = 'resolved') = ("resolvedOn" IS NOT NULL)),
        CONSTRAINT "CHK_69e5b130c518df879600b63a99" CHECK (severity BETWEEN 1 AND 5),
        CONSTRAINT "PK_d1bfabf423f99c537817e6ad244" PRIMARY KEY ("id")
      )
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_22c7a8a6b249b48e73ced67753" ON "diagnoses" ("photoId")
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_93273561f1917eb44216c06626" ON "diagnoses" ("plantId", "createdAt")
    `);
    await queryRunner.query(`
      CREATE TABLE "recovery_checks" (
        "id" uuid NOT NULL,
        "diagnosisId" uuid NOT NULL,
        "sequenceNumber" integer NOT NULL,
        "photoId" uuid NOT NULL,
        "severity" smallint NOT NULL,
        "note" text,
        "checkedOn" date NOT NULL,
        "checkedAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        CONSTRAINT "CHK_0489b4c379bbd6cd64f533c59d" CHECK (severity BETWEEN 1 AND 5),
        CONSTRAINT "PK_f7be7185e3e2149893a1ca2420e" PRIMARY KEY ("id")
      )
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_c5d83d7cbf591fe1685f5683ec" ON "recovery_checks" ("photoId")
    `);
    await queryRunner.query(`
      CREATE UNIQUE INDEX "IDX_9b2a29322911307e3e8200a37a" ON "recovery_checks" ("diagnosisId", "sequenceNumber")
    `);
    await queryRunner.query(`
      ALTER TABLE "tasks"
      ADD "diagnosisId" uuid
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_04194391be3bbab36ecdf63f75" ON "tasks" ("diagnosisId")
      WHERE
        "diagnosisId" IS NOT NULL
    `);
    await queryRunner.query(`
      ALTER TABLE "tasks"
      ADD CONSTRAINT "FK_1470aca92bd9dcf3875d3835019" FOREIGN KEY ("diagnosisId") REFERENCES "diagnoses" ("id") ON DELETE CASCADE ON UPDATE NO ACTION
    `);
    await queryRunner.query(`
      ALTER TABLE "diagnoses"
      ADD CONSTRAINT "FK_1aa8793a6166295474afce235c9" FOREIGN KEY ("plantId") REFERENCES "plants" ("id") ON DELETE CASCADE ON UPDATE NO ACTION
    `);
    await queryRunner.query(`
      ALTER TABLE "diagnoses"
      ADD CONSTRAINT "FK_22c7a8a6b249b48e73ced677538" FOREIGN KEY ("photoId") REFERENCES "photos" ("id") ON DELETE NO ACTION ON UPDATE NO ACTION
      DEFERRABLE INITIALLY DEFERRED
    `);
    await queryRunner.query(`
      ALTER TABLE "recovery_checks"
      ADD CONSTRAINT "FK_0c287bdd6a4ca7dccbf63363aa4" FOREIGN KEY ("diagnosisId") REFERENCES "diagnoses" ("id") ON DELETE CASCADE ON UPDATE NO ACTION
    `);
    await queryRunner.query(`
      ALTER TABLE "recovery_checks"
      ADD CONSTRAINT "FK_c5d83d7cbf591fe1685f5683ec1" FOREIGN KEY ("photoId") REFERENCES "photos" ("id") ON DELETE NO ACTION ON UPDATE NO ACTION
      DEFERRABLE INITIALLY DEFERRED
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE "recovery_checks"
      DROP CONSTRAINT "FK_c5d83d7cbf591fe1685f5683ec1"
    `);
    await queryRunner.query(`
      ALTER TABLE "recovery_checks"
      DROP CONSTRAINT "FK_0c287bdd6a4ca7dccbf63363aa4"
    `);
    await queryRunner.query(`
      ALTER TABLE "diagnoses"
      DROP CONSTRAINT "FK_22c7a8a6b249b48e73ced677538"
    `);
    await queryRunner.query(`
      ALTER TABLE "diagnoses"
      DROP CONSTRAINT "FK_1aa8793a6166295474afce235c9"
    `);
    await queryRunner.query(`
      ALTER TABLE "tasks"
      DROP CONSTRAINT "FK_1470aca92bd9dcf3875d3835019"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_04194391be3bbab36ecdf63f75"
    `);
    await queryRunner.query(`
      ALTER TABLE "tasks"
      DROP COLUMN "diagnosisId"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_9b2a29322911307e3e8200a37a"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_c5d83d7cbf591fe1685f5683ec"
    `);
    await queryRunner.query(`
      DROP TABLE "recovery_checks"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_93273561f1917eb44216c06626"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_22c7a8a6b249b48e73ced67753"
    `);
    await queryRunner.query(`
      DROP TABLE "diagnoses"
    `);
  }
}
