import { and, eq, gte, isNotNull, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import moment from 'moment';
import { getOnlyRow } from '@/db/database';
import type { Dependencies } from '@/dependencies';
import { getClientRow } from '@/modules/clients/clients';
import { calculateProcessingFeeCents } from '@/policy';
import { ensureMerchantAccount } from './merchant-accounts';
import { findSavedMethod, serializeSavedMethod } from './saved-methods';
import type { Charge, ChargeQuote, ChargeSummary } from './schemas';
import { charges } from './tables';

const SUMMARY_PERIOD_DAYS = 30;

function sumCents(expression: SQLWrapper): SQL<number> {
  return sql`coalesce(sum(${expression}), 0)`.mapWith(Number);
}

/** An unreachable processor must not hide the owner's own figures. */
async function findStatementDescriptor(
  dependencies: Dependencies,
  userId: string,
): Promise<string | null> {
  try {
    return (await ensureMerchantAccount(dependencies, userId)).statementDescriptor;
  } catch (error) {
    dependencies.logger.warn({ err: error, userId }, 'merchant account is not open');
    return null;
  }
}

/** Totals the settled charges of the last days, in USD. */
export async function getChargeSummary(
  dependencies: Dependencies,
  userId: string,
): Promise<ChargeSummary> {
  const { db, clock } = dependencies;
  const periodStart = moment.utc(clock.now()).subtract(SUMMARY_PERIOD_DAYS, 'days').toDate();
  const [statementDescriptor, totals] = await Promise.all([
    findStatementDescriptor(dependencies, userId),
    db
      .select({
        grossCents: sumCents(charges.grossUsdCents),
        feeCents: sumCents(sql`${charges.feeCents} + ${charges.guaranteeFeeCents}`),
        netCents: sumCents(charges.netCents),
        refundedCents: sumCents(
          sql`round(${charges.grossUsdCents}::numeric * ${charges.refundedCents} / ${charges.amountCents})`,
        ),
      })
      .from(charges)
      .where(
        and(
          eq(charges.userId, userId),
          gte(charges.createdAt, periodStart),
          isNotNull(charges.settledAt),
          ne(charges.status, 'failed'),
        ),
      ),
  ]);
  return { ...getOnlyRow(totals), statementDescriptor, periodDays: SUMMARY_PERIOD_DAYS };
}

/** Returns the ways in which a client can be charged, and the fee of each. */
export async function getChargeQuote(
  { db, providers }: Dependencies,
  { userId, clientId, amountCents }: { userId: string; clientId: string; amountCents: number },
): Promise<ChargeQuote> {
  const { country } = await getClientRow(db, { userId, id: clientId });
  const [savedMethod, fieldSets] = await Promise.all([
    findSavedMethod({ db, userId }, clientId),
    providers.cardProcessor.listFieldSets({ country, currency: 'USD' }),
  ]);

  function quoteFee(method: Charge['method']): ChargeQuote['fees']['bank'] {
    const feeCents = calculateProcessingFeeCents(amountCents, method);
    return { feeCents, netCents: amountCents - feeCents };
  }

  return {
    savedMethod: savedMethod ? serializeSavedMethod(savedMethod) : null,
    acceptsBank: fieldSets.some((fieldSet) => fieldSet !== 'card'),
    fees: {
      card_present: quoteFee('card_present'),
      card_not_present: quoteFee('card_not_present'),
      bank: quoteFee('bank'),
    },
  };
}
