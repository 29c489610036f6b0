import type { Coordinates } from '@plotling/contract';
import type { MigrationInterface, QueryRunner } from 'typeorm';
import { findNearestTown } from '../../features/knowledge/towns/town.service';

export class AddVarietyAndElevation implements MigrationInterface {
  name = 'AddVarietyAndElevation1799494151867';

  async up(queryRunner: QueryRunner): Promise<void> {
    // Frost dates depend on the elevation. It is looked up before the table is locked.
    const gardens = await queryRunner.manager.query<(Coordinates & { id: string })[]>(
      'SELECT id, lat, lng FROM gardens',
    );
    const towns = await Promise.all(gardens.map((garden) => findNearestTown(garden)));
    await queryRunner.query(`
      ALTER TABLE "gardens"
      ADD "elevationM" smallint
    `);
    await queryRunner.query(
      `UPDATE gardens SET "elevationM" = located.elevation
       FROM unnest($1::uuid[], $2::smallint[]) AS located (id, elevation)
       WHERE gardens.id = located.id`,
      [gardens.map((garden) => garden.id), towns.map((town) => town.elevationM)],
    );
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
