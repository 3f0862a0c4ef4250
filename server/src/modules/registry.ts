import { createInvariantJob } from '@/jobs/check-invariants';
import { deleteExpiredRowsJob } from '@/jobs/delete-expired-rows';
import { unlockAbandonedJobsJob } from '@/jobs/abandoned-jobs';
import { JOURNAL_INVARIANTS } from '@/journal/invariants';
import { sendMailJob } from '@/mail/mail-queue';
import { createEventJob } from '@/providers/events';
import { createOperationPolling } from '@/providers/operations';
import { accountsModule } from './accounts/module';
import { billsModule } from './bills/module';
import { chargesModule } from './charges/module';
import { clientsModule } from './clients/module';
import { disputesModule } from './disputes/module';
import { formationsModule } from './formations/module';
import { goalsModule } from './goals/module';
import { homeModule } from './home/module';
import { invoicePaymentsModule } from './invoice-payments/module';
import { invoicesModule } from './invoices/module';
import { linkedBanksModule } from './linked-banks/module';
import { notificationsModule } from './notifications/module';
import { plansModule } from './plans/module';
import { protectionsModule } from './protections/module';
import { ratesModule } from './rates/module';
import { reconciliationModule } from './reconciliation/module';
import { settingsModule } from './settings/module';
import { transfersModule } from './transfers/module';
import { usersModule } from './users/module';

/** Lowest first. A module imports only from earlier modules, and due work runs in this order. */
const MODULES = [
  notificationsModule,
  usersModule,
  accountsModule,
  linkedBanksModule,
  goalsModule,
  transfersModule,
  billsModule,
  ratesModule,
  clientsModule,
  invoicesModule,
  protectionsModule,
  invoicePaymentsModule,
  chargesModule,
  plansModule,
  disputesModule,
  formationsModule,
  settingsModule,
  reconciliationModule,
  homeModule,
];

const OPERATIONS = MODULES.flatMap(({ operations = [] }) => operations);
const EVENT_HANDLERS = MODULES.flatMap(({ eventHandlers = [] }) => eventHandlers);

export const API_ROUTES = MODULES.flatMap(({ routes = [] }) => routes);

export const INVARIANTS = [
  ...JOURNAL_INVARIANTS,
  ...MODULES.flatMap(({ invariants = [] }) => invariants),
];

// Polling is last, so that it sends the operations that earlier due work created.
export const DUE_WORK = [
  ...MODULES.flatMap(({ dueWork = [] }) => dueWork),
  createOperationPolling(OPERATIONS),
];

export const JOB_HANDLERS = [
  sendMailJob,
  deleteExpiredRowsJob,
  unlockAbandonedJobsJob,
  createInvariantJob(INVARIANTS),
  createEventJob(OPERATIONS, EVENT_HANDLERS),
  ...MODULES.flatMap(({ jobs = [] }) => jobs),
];
