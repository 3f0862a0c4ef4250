import type { Module } from '@/modules/module';
import { deliverInvoiceJob } from './delivery';
import { invoiceRemindersWork, overdueInvoicesWork } from './reminders';
import { invoiceRoutes } from './routes';
import { invoiceSeriesWork } from './series';

export const invoicesModule: Module = {
  routes: invoiceRoutes,
  jobs: [deliverInvoiceJob],
  // Overdue comes first: a reminder on a later day would change the status without a notification.
  dueWork: [overdueInvoicesWork, invoiceRemindersWork, invoiceSeriesWork],
};
