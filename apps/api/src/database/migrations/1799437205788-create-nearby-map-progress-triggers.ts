import type { MigrationInterface, QueryRunner } from 'typeorm';

/** The changed row as a table: the new version with the sign 1, and the old one with -1. */
const SIGNED_ROWS = `(
  SELECT NEW.*, 1 AS sign WHERE TG_OP <> 'DELETE' UNION ALL SELECT OLD.*, -1 WHERE TG_OP <> 'INSERT'
) signed_rows`;

const TRIGGERS = {
  count_map_pins: {
    events: 'INSERT OR UPDATE OR DELETE ON map_pins',
    statement: `
      INSERT INTO map_cells
        (level, "cellX", "cellY", type, "isRecent", "pinCount", "sumX", "sumY", "sumOfSquares")
      SELECT level, "gridX" >> level, "gridY" >> level, type, "isRecent",
        sign, sign * "gridX", sign * "gridY", sign * ("gridX" * "gridX" + "gridY" * "gridY")
      FROM ${SIGNED_ROWS}, generate_series(0, 12) level`,
  },
  count_weekly_scores: {
    events: 'INSERT OR UPDATE OR DELETE ON weekly_scores',
    statement: `
      INSERT INTO weekly_score_counts ("weekStartsOn", points, "userCount")
      SELECT "weekStartsOn", points, sign FROM ${SIGNED_ROWS}`,
  },
  move_listings: {
    events: 'UPDATE OF "roundedLat", "roundedLng" ON gardens',
    statement: `
      UPDATE listings SET lat = NEW."roundedLat", lng = NEW."roundedLng"
      WHERE "ownerId" = NEW."ownerId"`,
  },
};

export class CreateNearbyMapProgressTriggers implements MigrationInterface {
  name = 'CreateNearbyMapProgressTriggers1799437205788';

  async up(queryRunner: QueryRunner): Promise<void> {
    for (const [name, { events, statement }] of Object.entries(TRIGGERS)) {
      await queryRunner.query(`
        CREATE FUNCTION ${name}() RETURNS trigger LANGUAGE plpgsql
        AS $$ BEGIN ${statement}; RETURN NULL; END $$;
        CREATE TRIGGER ${name} AFTER ${events} FOR EACH ROW EXECUTE FUNCTION ${name}()
      `);
    }
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`DROP FUNCTION ${Object.keys(TRIGGERS).join()} CASCADE`);
  }
}
