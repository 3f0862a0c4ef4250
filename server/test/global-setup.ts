import { randomBytes } from 'node:crypto';
import type { TestProject } from 'vitest/node';
import {
  buildDatabaseUrl,
  createDatabaseIfMissing,
  dropDatabase,
  MAINTENANCE_URL,
} from '@dev/databases';
import { assertDatabaseReachable } from '@/db/connection-check';
import { migrateDatabase } from '@/db/migrations';

/** Migrates the template that each test's database is cloned from. */
export default async function createTemplateDatabase(project: TestProject) {
  const templateName = `paidwick_test_${randomBytes(4).toString('hex')}`;
  await assertDatabaseReachable(MAINTENANCE_URL);
  await createDatabaseIfMissing(templateName);
  await migrateDatabase(buildDatabaseUrl(templateName));
  project.provide('templateName', templateName);
  return () => dropDatabase(templateName);
}
