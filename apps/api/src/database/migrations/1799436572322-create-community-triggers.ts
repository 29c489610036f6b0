import type { MigrationInterface, QueryRunner } from 'typeorm';

/** Each parent counts its rows in `table` that are not hidden. */
const CONTENT_COUNTERS = [
  { table: 'posts', foreignKey: 'gardenId', parent: 'gardens', counter: 'postCount' },
  { table: 'comments', foreignKey: 'postId', parent: 'posts', counter: 'commentCount' },
  { table: 'forum_replies', foreignKey: 'topicId', parent: 'forum_topics', counter: 'replyCount' },
];

// OLD is NULL on INSERT and NEW is NULL on DELETE, so one difference covers every operation.
const RATING_COUNT = `"ratingCount" + (NEW.stars IS NOT NULL)::int - (OLD.stars IS NOT NULL)::int`;
const RATING_SUM = `"ratingSum" + coalesce(NEW.stars, 0) - coalesce(OLD.stars, 0)`;

const TRIGGERS = [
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
    name: 'notify_session_end',
    events: 'DELETE ON sessions',
    statement: `PERFORM pg_notify('session_end', OLD.id::text)`,
  },
];

/** These are triggers because they must also run when deleting a user cascades. */
export class CreateCommunityTriggers implements MigrationInterface {
  name = 'CreateCommunityTriggers1799436572322';

  async up(queryRunner: QueryRunner): Promise<void> {
    for (const { name, events, statement } of TRIGGERS) {
      await queryRunner.query(`
        CREATE FUNCTION ${name}() RETURNS trigger LANGUAGE plpgsql
        AS $$ BEGIN ${statement}; RETURN NULL; END $$
      `);
      await queryRunner.query(
        `CREATE TRIGGER ${name} AFTER ${events} FOR EACH ROW EXECUTE FUNCTION ${name}()`,
      );
    }
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    for (const { name } of TRIGGERS) await queryRunner.query(`DROP FUNCTION ${name} CASCADE`);
  }
}
