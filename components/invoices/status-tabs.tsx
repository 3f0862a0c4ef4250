import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '@/components/ui/choices';
import type { InvoiceStatus, InvoiceSummary } from '@/lib/api/generated';

export const STATUS_TABS = ['draft', 'sent', 'paid', 'overdue', 'void'] as const;

const MAXIMUM_SHOWN_COUNT = 99;

interface StatusTabsProps {
  value: InvoiceStatus;
  counts: InvoiceSummary['counts'] | undefined;
  onChange(status: InvoiceStatus): void;
}

/** The Void tab appears once there is a void invoice. */
export function StatusTabs({ counts, ...choice }: StatusTabsProps): ReactElement {
  const { t } = useTranslation();

  function buildLabel(status: InvoiceStatus): string {
    const name = t(`invoices.status.${status}`);
    const count = counts?.[status] ?? 0;
    if (count === 0) return name;
    return `${name} ${count > MAXIMUM_SHOWN_COUNT ? t('invoices.list.manyCount') : count}`;
  }

  const options = STATUS_TABS.filter((status) => status !== 'void' || counts?.void).map(
    (status) => ({ value: status, label: buildLabel(status) }),
  );
  return <Chips {...choice} options={options} />;
}
