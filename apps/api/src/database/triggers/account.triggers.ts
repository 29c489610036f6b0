import type { Trigger } from './trigger.queries';

export const accountTriggers: Trigger[] = [
  {
    name: 'notify_session_end',
    events: 'DELETE ON sessions',
    statement: `PERFORM pg_notify('session_end', OLD.id::text)`,
  },
];
