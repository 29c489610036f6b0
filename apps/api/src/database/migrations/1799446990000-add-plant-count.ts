import type { MigrationInterface, QueryRunner } from 'typeorm';

const LIVING_STATUSES = `('healthy', 'sick', 'recovering')`;

export class AddPlantCount implements MigrationInterface {
  name = 'AddPlantCount1799446990000';

  async up(queryRunner: QueryRunner): Promise<void> {
    // OLD is NULL on INSERT and NEW is NULL on DELETE, so one difference covers every operation.
    await queryRunner.query(`
      ALTER TABLE gardens ADD "plantCount" integer NOT NULL DEFAULT 0;

      CREATE FUNCTION count_plants() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
        UPDATE gardens
        SET "plantCount" = "plantCount" + ((NEW.status IN ${LIVING_STATUSES}) IS TRUE)::int
          - ((OLD.status IN ${LIVING_STATUSES}) IS TRUE)::int
        WHERE id = coalesce(NEW."gardenId", OLD."gardenId");
        RETURN NULL;
      END $$;
      CREATE TRIGGER count_plants AFTER INSERT OR DELETE OR UPDATE OF status ON plants
        FOR EACH ROW EXECUTE FUNCTION count_plants();

      UPDATE gardens SET "plantCount" = (
        SELECT count(*) FROM plants WHERE "gardenId" = gardens.id AND status IN ${LIVING_STATUSES}
      )
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP FUNCTION count_plants CASCADE;
      ALTER TABLE gardens DROP "plantCount"
    `);
  }
}
