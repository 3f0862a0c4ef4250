import type { Router } from 'express';
import type { Database } from '@/db/database';
import type { Dependencies } from '@/dependencies';

/** One entry in the staff console's navigation, mounted behind its sign-in and CSRF checks. */
export interface StaffSection {
  /** Path below `/staff`, such as `/protections`. */
  path: string;
  title: string;
  /** Number of items that wait for a decision, shown in the navigation. */
  countWaiting?(db: Database): Promise<number>;
  createRouter(dependencies: Dependencies): Router;
}
