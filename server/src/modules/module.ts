import type { Route } from '@/http/route';
import type { DueWork } from '@/jobs/due-work';
import type { JobHandler } from '@/jobs/job';
import type { Invariant } from '@/journal/invariants';
import type { EventHandler } from '@/providers/events';
import type { Operation } from '@/providers/operations';

/** What one domain contributes to the API and the worker. */
export interface Module {
  routes?: Route[];
  jobs?: JobHandler[];
  dueWork?: DueWork[];
  operations?: Operation[];
  eventHandlers?: EventHandler[];
  invariants?: Invariant[];
}
