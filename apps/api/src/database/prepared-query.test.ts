import { expect, test } from 'vitest';
import { startSuiteServer } from '../../../../test/support/suite-server';
import { queryPreparedRows } from './prepared-query';

const { database } = (await startSuiteServer()).context;

test('a connection prepares a repeated query once', async () => {
  const sql = 'SELECT $1::int AS value';

  const statements = await database.transaction(async (transaction) => {
    await queryPreparedRows(transaction, sql, [1]);
    await queryPreparedRows(transaction, sql, [2]);
    return transaction.query('SELECT FROM pg_prepared_statements WHERE statement = $1', [sql]);
  });

  expect(statements).toHaveLength(1);
});

test('a prepared query succeeds after a migration adds a column', async () => {
  const sql = 'SELECT * FROM samples WHERE id = $1';
  await database.query('CREATE TABLE samples AS SELECT 1 AS id');
  const queryRunner = database.dataSource.createQueryRunner();
  await queryPreparedRows(queryRunner.manager, sql, [1]);

  await database.query('ALTER TABLE samples ADD note text');
  const rows = await queryPreparedRows(queryRunner.manager, sql, [1]);
  await queryRunner.release();

  expect(rows).toEqual([{ id: 1, note: null }]);
});
