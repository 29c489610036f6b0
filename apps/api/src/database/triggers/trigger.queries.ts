import type { DataSource } from 'typeorm';

/** An AFTER … FOR EACH ROW trigger, and the function of the same name that it executes. */
export interface Trigger {
  name: string;
  /** For example `INSERT OR UPDATE OF status ON plants`. */
  events: string;
  /** PL/pgSQL without the final semicolon. OLD is NULL on INSERT, and NEW is NULL on DELETE. */
  statement: string;
}

export function buildCreateTriggerSql({ name, events, statement }: Trigger): string[] {
  return [
    `CREATE FUNCTION ${name}() RETURNS trigger LANGUAGE plpgsql
AS $$ BEGIN\n  ${statement.trim()};\n  RETURN NULL;\nEND $$`,
    `CREATE TRIGGER ${name} AFTER ${events} FOR EACH ROW EXECUTE FUNCTION ${name}()`,
  ];
}

export function buildDropTriggerSql({ name }: Trigger): string {
  return `DROP FUNCTION ${name} CASCADE`;
}

export async function createTriggers(dataSource: DataSource, triggers: Trigger[]): Promise<void> {
  for (const sql of triggers.flatMap(buildCreateTriggerSql)) await dataSource.query(sql);
}

/** Reads the catalog, which spells `events` canonically and keeps `statement` as written. */
export function listInstalledTriggers(dataSource: DataSource): Promise<Trigger[]> {
  return dataSource.query(String.raw`
    SELECT tgname AS name,
      substring(pg_get_triggerdef(pg_trigger.oid, true) FROM ' AFTER (.*) FOR EACH ROW EXECUTE ') AS events,
      substring(prosrc FROM '^\s*BEGIN\s+(.*);\s+RETURN NULL;\s+END\s*$') AS statement
    FROM pg_trigger JOIN pg_proc ON pg_proc.oid = tgfoid
    WHERE pronamespace = 'public'::regnamespace ORDER BY tgname`);
}

/** Equal for two installed triggers that differ at most in white space. */
export function describeTrigger({ name, events, statement }: Trigger): string {
  return `${name} AFTER ${events}: ${statement}`.replace(/\s+/g, ' ');
}
