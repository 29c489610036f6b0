import type { Trigger } from './trigger.queries';

/** Each parent counts its rows in `table` that are not hidden. */
const CONTENT_COUNTERS = [
  { table: 'posts', foreignKey: 'gardenId', parent: 'gardens', counter: 'postCount' },
  { table: 'comments', foreignKey: 'postId', parent: 'posts', counter: 'commentCount' },
  { table: 'forum_replies', foreignKey: 'topicId', parent: 'forum_topics', counter: 'replyCount' },
];

const RATING_COUNT = `"ratingCount" + (NEW.stars IS NOT NULL)::int - (OLD.stars IS NOT NULL)::int`;
const RATING_SUM = `"ratingSum" + coalesce(NEW.stars, 0) - coalesce(OLD.stars, 0)`;

/** The changed row as a table: the new version with the sign 1, and the old one with -1. */
const SIGNED_ROWS = `(
  SELECT NEW.*, 1 AS sign WHERE TG_OP <> 'DELETE' UNION ALL SELECT OLD.*, -1 WHERE TG_OP <> 'INSERT'
) signed_rows`;

export const communityTriggers: Trigger[] = [
  ...CONTENT_COUNTERS.map(({ table, foreignKey, parent, counter }) => ({
    name: `count_${table}`,
    events: `INSERT OR DELETE OR UPDATE OF hidden ON ${table}`,
    statement: `
      UPDATE ${parent}
      SET "${counter}" = "${counter}" + (NEW.hidden IS FALSE)::int - (OLD.hidden IS FALSE)::int
      WHERE id = coalesce(NEW."${foreignKey}", OLD."${foreignKey}")`,
  })),
  {
    name: 'count_follows',
    events: 'INSERT OR DELETE OR UPDATE OF "isApproved" ON follows',
    statement: `
      UPDATE gardens
      SET "followCount" = "followCount" + (TG_OP = 'INSERT')::int - (TG_OP = 'DELETE')::int,
        "approvedFollowCount" = "approvedFollowCount"
          + (NEW."isApproved" IS TRUE)::int - (OLD."isApproved" IS TRUE)::int
      WHERE id = coalesce(NEW."gardenId", OLD."gardenId")`,
  },
  {
    name: 'count_ratings',
    events: 'INSERT OR DELETE OR UPDATE OF stars ON ratings',
    statement: `
      UPDATE gardens
      SET "ratingCount" = ${RATING_COUNT}, "ratingSum" = ${RATING_SUM},
        "ratingRank" = (${RATING_SUM} + 2 * 3.0) / (${RATING_COUNT} + 2)
      WHERE id = coalesce(NEW."gardenId", OLD."gardenId")`,
  },
  {
    name: 'count_map_pins',
    events: 'INSERT OR UPDATE OR DELETE ON map_pins',
    statement: `
      INSERT INTO map_cells
        (level, "cellX", "cellY", type, "isRecent", "pinCount", "sumX", "sumY", "sumOfSquares")
      SELECT level, "gridX" >> level, "gridY" >> level, type, "isRecent",
        sign, sign * "gridX", sign * "gridY", sign * ("gridX" * "gridX" + "gridY" * "gridY")
      FROM ${SIGNED_ROWS}, generate_series(0, 12) level`,
  },
  {
    name: 'count_weekly_scores',
    events: 'INSERT OR UPDATE OR DELETE ON weekly_scores',
    statement: `
      INSERT INTO weekly_score_counts ("weekStartsOn", "regionCode", points, "userCount")
      SELECT "weekStartsOn", unnest(ARRAY['world', "regionCode"]), points, sign FROM ${SIGNED_ROWS}`,
  },
  {
    name: 'move_listings',
    events: 'UPDATE OF "roundedLat", "roundedLng" ON gardens',
    statement: `
      UPDATE listings SET lat = NEW."roundedLat", lng = NEW."roundedLng"
      WHERE "ownerId" = NEW."ownerId"`,
  },
  // A private garden has no visitors, so its writes skip the lock that NOTIFY takes at commit.
  {
    name: 'notify_plant_count_change',
    events: 'UPDATE OF "plantCount" ON gardens',
    statement: `
      PERFORM pg_notify('achievements_change', NEW.id::text)
      WHERE NEW."plantCount" <> OLD."plantCount" AND NEW.visibility <> 'private'`,
  },
  {
    name: 'notify_score_change',
    events: 'UPDATE OF "lastStreakDays", score ON score_totals',
    statement: `
      PERFORM pg_notify('achievements_change', id::text) FROM gardens
      WHERE NEW IS DISTINCT FROM OLD AND "ownerId" = NEW."userId" AND visibility <> 'private'`,
  },
];
