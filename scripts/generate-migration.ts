// Usage: npm run migration:generate -- add-something
// Writes a migration from the schema that the existing migrations build to the entities' schema.
import { writeFile } from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';
import { format as formatSql } from 'sql-formatter';
import { connectDatabase } from '../apps/api/src/database/data-source';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../dev/server/databases';

const name = process.argv[2];
if (!name || !/^[a-z-]+$/.test(name)) throw new Error('expected a kebab-case migration name');

const databaseName = `plotling_migration_${process.pid}`;
await createDatabaseIfMissing(databaseName);
const dataSource = await connectDatabase(getDatabaseUrl(databaseName));
const { upQueries, downQueries } = await dataSource.driver.createSchemaBuilder().log();
await dataSource.destroy();
await dropDatabase(databaseName);
if (upQueries.length === 0) throw new Error('the entities already match the migrations');

function renderStatements(queries: { query: string }[]): string {
  return queries
    .map(({ query }) => formatSql(query, { language: 'postgresql' }).replace(/^/gm, '      '))
    .map((sql) => `await queryRunner.query(\`\n${sql}\n    \`);`)
    .join('\n');
}

const timestamp = Date.now();
const className = name.replace(/(?:^|-)(\w)/g, (_, letter: string) => letter.toUpperCase());
const filePath = `apps/api/src/database/migrations/${timestamp}-${name}.ts`;
const source = `import type { MigrationInterface, QueryRunner } from 'typeorm';

export class ${className} implements MigrationInterface {
  name = '${className}${timestamp}';

  async up(queryRunner: QueryRunner): Promise<void> {
    ${renderStatements(upQueries)}
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    ${renderStatements(downQueries.toReversed())}
  }
}`;
await writeFile(
  filePath,
  await format(source, { ...(await resolveConfig(filePath)), filepath: filePath }),
);
console.log(`Wrote ${filePath}. Review it, then add ${className} to migrations/index.ts.`);
