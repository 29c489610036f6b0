import { connectDatabase } from '../../apps/api/src/database/data-source';
import { jobDefinitions } from '../../apps/api/src/features/registry';
import { startJobQueue } from '../../apps/api/src/jobs/job-queue';
import { createLogger } from '../../apps/api/src/logger';
import { createTestDatabase, dropStaleTestDatabases } from './test-databases';

/** Migrates one database, of which each test server gets a copy. */
export default async function setUpTemplateDatabase() {
  await dropStaleTestDatabases();
  const template = await createTestDatabase();
  const dataSource = await connectDatabase(template.url);
  const jobQueue = await startJobQueue(dataSource, jobDefinitions, createLogger('error'));
  await jobQueue.stop();
  await dataSource.destroy();

  process.env.TEST_TEMPLATE_DATABASE = template.name;
  return template.drop;
}
