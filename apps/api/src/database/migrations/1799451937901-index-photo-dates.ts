import type { MigrationInterface, QueryRunner } from 'typeorm';

export class IndexPhotoDates implements MigrationInterface {
  name = 'IndexPhotoDates1799451937901';

  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP INDEX "public"."IDX_556eedea27ffaf50a4ee0c0a05"
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_b7e2897b34de50a17c3fbdd57e" ON "photos" ("ownerId", "takenAt")
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP INDEX "public"."IDX_b7e2897b34de50a17c3fbdd57e"
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_556eedea27ffaf50a4ee0c0a05" ON "photos" USING btree ("ownerId")
    `);
  }
}
