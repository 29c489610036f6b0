// Usage: npm run migration:generate -- add-something
// Writes a migration from the schema that the existing migrations build to the one that the
// entities and triggers declare.
import { writeFile } from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';
import { format as formatSql } from 'sql-formatter';
import type { DataSource } from 'typeorm';
import { connectDatabase, createDataSource } from '../apps/api/src/database/data-source';
import { triggers } from '../apps/api/src/database/triggers';
import {
  buildCreateTriggerSql,
  buildDropTriggerSql,
  createTriggers,
  describeTrigger,
  listInstalledTriggers,
  type Trigger,
} from '../apps/api/src/database/triggers/trigger.queries';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../dev/server/databases';

const name = process.argv[2];
if (!name || !/^[a-z-]+$/.test(name)) throw new Error('expected a kebab-case migration name');

async function runInEmptyDatabase<Result>(
  connect: (databaseUrl: string) => Promise<DataSource>,
  run: (dataSource: DataSource) => Promise<Result>,
): Promise<Result> {
  const databaseName = `plotling_migration_${process.pid}`;
  await createDatabaseIfMissing(databaseName);
  const dataSource = await connect(getDatabaseUrl(databaseName));
  try {
    return await run(dataSource);
  } finally {
    await dataSource.destroy();
    await dropDatabase(databaseName);
  }
}

function subtractTriggers(minuend: Trigger[], subtrahend: Trigger[]): Trigger[] {
  const descriptions = new Set(subtrahend.map(describeTrigger));
  return minuend.filter((trigger) => !descriptions.has(describeTrigger(trigger)));
}

/** Drops triggers first and creates them last, because they may name a changed column. */
function listStatements(from: Trigger[], tableChanges: { query: string }[], to: Trigger[]) {
  return [
    ...subtractTriggers(from, to).map(buildDropTriggerSql),
    ...tableChanges.map(({ query }) => formatSql(query, { language: 'postgresql' })),
    ...subtractTriggers(to, from).flatMap(buildCreateTriggerSql),
  ];
}

function renderStatements(statements: string[]): string {
  return statements
    .map((sql) => `await queryRunner.query(\`\n${sql.replace(/^/gm, '      ')}\n    \`);`)
    .join('\n');
}

const migrated = await runInEmptyDatabase(connectDatabase, async (dataSource) => ({
  tableChanges: await dataSource.driver.createSchemaBuilder().log(),
  triggers: await listInstalledTriggers(dataSource),
}));
const declaredTriggers = await runInEmptyDatabase(
  (databaseUrl) => createDataSource(databaseUrl).initialize(),
  async (dataSource) => {
    await dataSource.synchronize();
    await createTriggers(dataSource, triggers);
    return listInstalledTriggers(dataSource);
  },
);

const { upQueries, downQueries } = migrated.tableChanges;
const up = listStatements(migrated.triggers, upQueries, declaredTriggers);
const down = listStatements(declaredTriggers, downQueries.toReversed(), migrated.triggers);
if (up.length === 0) throw new Error('the entities and triggers already match the migrations');

const timestamp = Date.now();
const className = name.replace(/(?:^|-)(\w)/g, (_, letter: string) => letter.toUpperCase());
const filePath = `apps/api/src/database/migrations/${timestamp}-${name}.ts`;
const source = `import type { MigrationInterface, QueryRunner } from 'typeorm';

export class ${className} implements MigrationInterface {
  name = '${className}${timestamp}';

  async up(queryRunner: QueryRunner): Promise<void> {
    ${renderStatements(up)}
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    ${renderStatements(down)}
  }
}`;
await writeFile(
  filePath,
  await format(source, { ...(await resolveConfig(filePath)), filepath: filePath }),
);
console.log(`Wrote ${filePath}. Review it, then add ${className} to migrations/index.ts.`);
