import type { Module } from '@/modules/module';
import { disputeEventHandler } from './network-events';
import { disputeDeadlineWork, disputeResponseOperation } from './responses';
import { disputeRoutes } from './routes';

export const disputesModule: Module = {
  routes: disputeRoutes,
  operations: [disputeResponseOperation],
  eventHandlers: [disputeEventHandler],
  dueWork: [disputeDeadlineWork],
};
