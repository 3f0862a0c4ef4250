import type { ReactElement } from 'react';
import { formatAmount } from '@shared/amounts';
import { POLICY } from '@/policy';

interface Fee {
  label: string;
  price: string;
}

function formatPercent(basisPoints: number): string {
  return `${basisPoints / 100}%`;
}

function formatCardFee(rule: { basisPoints: number; fixedCents: number }): string {
  return `${formatPercent(rule.basisPoints)} + ${formatAmount(rule.fixedCents)}`;
}

const { fees, protection } = POLICY;

export const PAYMENT_FEES: Fee[] = [
  { label: 'Transfers, bill payments and invoices', price: 'Free' },
  {
    label: 'Card payment online or with a saved card',
    price: formatCardFee(fees.card_not_present),
  },
  { label: 'Card payment with a reader', price: formatCardFee(fees.card_present) },
  {
    label: 'Bank payment',
    price: `${formatPercent(fees.bank.basisPoints)}, from ${formatAmount(fees.bank.minimumCents)} to ${formatAmount(fees.bank.maximumCents)}`,
  },
  { label: 'Dispute', price: formatAmount(fees.disputeCents) },
];

export const PROTECTION_FEES: Fee[] = [
  ...protection.immediateTiers.map((tier) => ({
    label: `Fund now, invoice due within ${tier.maximumDueDays} days`,
    price: formatPercent(tier.basisPoints),
  })),
  {
    label: `${protection.guaranteeDays}-day guarantee`,
    price: formatPercent(protection.guaranteeBasisPoints),
  },
];

export function FeeTable({ fees }: { fees: Fee[] }): ReactElement {
  return (
    <table aria-label="Fees">
      <tbody>
        {fees.map(({ label, price }) => (
          <tr key={label}>
            <th scope="row">{label}</th>
            <td>{price}</td>
          </tr>
        ))}
      </tbody>
    </table>
  );
}
