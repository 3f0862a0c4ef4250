import type { Module } from '@/modules/module';
import { planBillingWork } from './billing';
import { planRetryWork, planRunResolutionWork } from './retries';
import { planRoutes } from './routes';

export const plansModule: Module = {
  routes: planRoutes,
  // Resolution is first: a plan that its last decline pauses must not be billed again.
  dueWork: [planRunResolutionWork, planRetryWork, planBillingWork],
};
