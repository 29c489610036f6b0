import type { MigrationInterface, QueryRunner } from 'typeorm';

/** The changed row as a table: the new version with the sign 1, and the old one with -1. */
const SIGNED_ROWS = `(
  SELECT NEW.*, 1 AS sign WHERE TG_OP <> 'DELETE' UNION ALL SELECT OLD.*, -1 WHERE TG_OP <> 'INSERT'
) signed_rows`;

export class AddRegionHistograms implements MigrationInterface {
  name = 'AddRegionHistograms1799441668820';

  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      LOCK TABLE weekly_scores;
      ALTER TABLE weekly_score_counts ADD "regionCode" text NOT NULL DEFAULT 'world';
      ALTER TABLE weekly_score_counts ALTER "regionCode" DROP DEFAULT;
      DROP INDEX "IDX_e32b6ec3a025b79fc47440f416";
      CREATE INDEX "IDX_89b30e69c62b0f21e9cb33ff56"
        ON weekly_score_counts ("weekStartsOn", "regionCode", points);

      INSERT INTO weekly_score_counts ("weekStartsOn", "regionCode", points, "userCount")
      SELECT "weekStartsOn", "regionCode", points, count(*) FROM weekly_scores
      GROUP BY "weekStartsOn", "regionCode", points;

      CREATE OR REPLACE FUNCTION count_weekly_scores() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
        INSERT INTO weekly_score_counts ("weekStartsOn", "regionCode", points, "userCount")
        SELECT "weekStartsOn", unnest(ARRAY['world', "regionCode"]), points, sign FROM ${SIGNED_ROWS};
        RETURN NULL;
      END $$
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      LOCK TABLE weekly_scores;
      DELETE FROM weekly_score_counts WHERE "regionCode" <> 'world';
      ALTER TABLE weekly_score_counts DROP "regionCode";
      CREATE INDEX "IDX_e32b6ec3a025b79fc47440f416" ON weekly_score_counts ("weekStartsOn", points);

      CREATE OR REPLACE FUNCTION count_weekly_scores() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
        INSERT INTO weekly_score_counts ("weekStartsOn", points, "userCount")
        SELECT "weekStartsOn", points, sign FROM ${SIGNED_ROWS};
        RETURN NULL;
      END $$
    `);
  }
}
