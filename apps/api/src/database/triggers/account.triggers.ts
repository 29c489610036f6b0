import type { Trigger } from './trigger.queries';

export const accountTriggers: Trigger[] = [
  {
    name: 'notify_session_end',
    events: 'DELETE ON sessions',
    statement: `PERFORM pg_notify('session_end', OLD.id::text)`,
  },
  ...['photos', 'videos'].map((table) => ({
    name: `count_bytes_of_${table}`,
    events: `INSERT OR DELETE ON ${table}`,
    // The SELECT finds no user while the deletion of an account cascades.
    statement: `
      INSERT INTO storage_usage ("userId", "byteCount")
      SELECT id, coalesce(NEW."byteCount", -OLD."byteCount")
      FROM users WHERE id = coalesce(NEW."ownerId", OLD."ownerId")
      ON CONFLICT ("userId")
      DO UPDATE SET "byteCount" = storage_usage."byteCount" + EXCLUDED."byteCount"`,
  })),
];
