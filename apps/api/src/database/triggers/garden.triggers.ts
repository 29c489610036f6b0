import type { Trigger } from './trigger.queries';

const LIVING_STATUSES = `('healthy', 'sick', 'recovering')`;

/** `changedPlants` selects "plantId" and "gardenId". The join skips a garden being deleted. */
function buildRevisionStatement(changedPlants: string): string {
  return `
    INSERT INTO plant_revisions ("plantId", "gardenId")
    SELECT changed.* FROM (${changedPlants}) changed ("plantId", "gardenId")
    JOIN gardens ON gardens.id = changed."gardenId"
    ON CONFLICT ("plantId") DO UPDATE SET revision = EXCLUDED.revision`;
}

export const gardenTriggers: Trigger[] = [
  {
    name: 'count_plants',
    events: 'INSERT OR DELETE OR UPDATE OF status ON plants',
    statement: `
      UPDATE gardens
      SET "plantCount" = "plantCount" + ((NEW.status IN ${LIVING_STATUSES}) IS TRUE)::int
        - ((OLD.status IN ${LIVING_STATUSES}) IS TRUE)::int
      WHERE id = coalesce(NEW."gardenId", OLD."gardenId")`,
  },
  {
    name: 'record_plant_revision',
    events: 'INSERT OR UPDATE OR DELETE ON plants',
    statement: buildRevisionStatement(
      `SELECT coalesce(NEW.id, OLD.id), coalesce(NEW."gardenId", OLD."gardenId")`,
    ),
  },
  {
    name: 'record_task_revision',
    events: 'INSERT OR UPDATE OR DELETE ON tasks',
    // A cancelled task is in no list, and the job that deletes it holds no lock.
    statement: buildRevisionStatement(`SELECT id, "gardenId" FROM plants
      WHERE id = coalesce(NEW."plantId", OLD."plantId")
        AND (TG_OP <> 'DELETE' OR OLD.state <> 'cancelled')`),
  },
  {
    name: 'record_plant_photo_revision',
    events: 'INSERT OR DELETE ON plant_photos',
    statement: buildRevisionStatement(
      `SELECT id, "gardenId" FROM plants WHERE id = coalesce(NEW."plantId", OLD."plantId")`,
    ),
  },
  {
    name: 'record_photo_revision',
    events: 'UPDATE OF "takenAt" ON photos',
    statement: buildRevisionStatement(`SELECT id, "gardenId"
      FROM plant_photos JOIN plants ON id = "plantId" WHERE "photoId" = NEW.id`),
  },
];
