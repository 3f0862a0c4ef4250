import { Router, type Request } from 'express';
import type { ReactElement } from 'react';
import { formatLongDate } from '@/dates';
import type { Dependencies } from '@/dependencies';
import { requireFound } from '@/http/problem';
import { INTERVAL_UNITS } from '@/intervals';
import { runOwnerTransaction } from '@/journal/owner-transaction';
import { cancelPlanForClient, findPlanByCancelToken } from '@/modules/plans/activation';
import { getPlan } from '@/modules/plans/plans';
import type { Plan } from '@/modules/plans/schemas';
import type { PlanRow } from '@/modules/plans/tables';
import { getBusinessName, getUserRow } from '@/modules/users/users';
import { sendPage } from '../page';
import { DetailList, Headline, Outcome, PayLayout } from './layout';
import { findLogoPath, sendLogo } from './logo';

function CancellationForm({ plan }: { plan: Plan }): ReactElement {
  const rows = [
    { label: 'For', value: plan.description },
    { label: 'Payment method', value: plan.methodLabel },
    { label: 'Next payment', value: plan.active ? formatLongDate(plan.nextRunAt) : 'Paused' },
  ].filter(({ value }) => value);
  return (
    <>
      <Headline amountCents={plan.amountCents} currency="USD">
        Every {INTERVAL_UNITS[plan.interval]}
      </Headline>
      <DetailList rows={rows} />
      <p className="muted">
        If you cancel, you won’t be charged for this plan again. Payments that you already made are
        not refunded. To keep the plan, just close this page.
      </p>
      <form method="post" className="stack">
        <button className="button destructive">Cancel future payments</button>
      </form>
    </>
  );
}

/** Opening the link changes nothing, because mail scanners follow links. Only the POST cancels. */
export function createPlanCancellationRouter(dependencies: Dependencies): Router {
  const { db, clock, config } = dependencies;

  async function getLinkedPlan({ params }: Request<{ token: string }>): Promise<PlanRow> {
    const plan = await findPlanByCancelToken(db, params.token);
    return requireFound(plan, 'plan', 'with this cancelToken');
  }

  return Router()
    .get('/:token', async (request, response) => {
      const { id, userId, cancelToken } = await getLinkedPlan(request);
      const plan = await getPlan(db, { userId, id, now: clock.now() });
      const businessName = getBusinessName(await getUserRow(db, userId));
      const pagePath = `${request.baseUrl}/${cancelToken}`;
      const logoPath = await findLogoPath(db, { userId, pagePath });
      sendPage(
        response,
        <PayLayout
          businessName={businessName}
          logoPath={logoPath}
          subtitle={`Recurring payment from ${plan.clientName}`}
          isDemo={config.isDemo}
        >
          {plan.stopReason === 'cancelled_by_client' ? (
            <Outcome icon="check" tone="success" title="Recurring payment canceled">
              You won’t be charged for this plan again. We told {businessName} and emailed you a
              confirmation.
            </Outcome>
          ) : (
            <CancellationForm plan={plan} />
          )}
        </PayLayout>,
      );
    })
    .get('/:token/logo', async (request, response) => {
      await sendLogo(db, response, (await getLinkedPlan(request)).userId);
    })
    .post('/:token', async (request, response) => {
      const { id, userId, cancelToken } = await getLinkedPlan(request);
      await runOwnerTransaction(dependencies, userId, (transaction) =>
        cancelPlanForClient(transaction, id),
      );
      response.redirect(303, `${request.baseUrl}/${cancelToken}`);
    });
}
