import type { Module } from '@/modules/module';
import { planBilling } from './billing';
import { planRetries, planRunResolution } from './retries';
import { planRoutes } from './routes';

export const plansModule: Module = {
  routes: planRoutes,
  // Resolution is first: a plan that its last decline pauses must not be billed again.
  dueWork: [planRunResolution, planRetries, planBilling],
};
