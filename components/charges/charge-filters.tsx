import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '@/components/ui/choices';
import { SectionHeader } from '@/components/ui/section-header';
import { SelectSheet } from '@/components/ui/select-sheet';
import type { ChargeMethod, ChargeStatus } from '@/lib/api/generated';

const STATUSES: ChargeStatus[] = ['succeeded', 'pending', 'failed', 'refunded', 'disputed'];
const METHODS: ChargeMethod[] = ['card_not_present', 'card_present', 'bank'];

export interface ChargeFilter {
  status?: ChargeStatus;
  method?: ChargeMethod;
}

export function ChargeFilters({
  filter,
  onChange,
}: {
  filter: ChargeFilter;
  onChange(filter: ChargeFilter): void;
}): ReactElement {
  const { t } = useTranslation();
  const [isMethodSheetOpen, setIsMethodSheetOpen] = useState(false);
  const methodLabel = filter.method
    ? t(`charges.method.${filter.method}`)
    : t('charges.tab.anyMethod');
  return (
    <>
      <SectionHeader
        title={t('charges.tab.history')}
        action={{ label: methodLabel, onPress: () => setIsMethodSheetOpen(true) }}
      />
      <Chips<ChargeStatus | 'all'>
        options={[
          { value: 'all', label: t('charges.tab.all') },
          ...STATUSES.map((value) => ({ value, label: t(`charges.status.${value}`) })),
        ]}
        value={filter.status ?? 'all'}
        onChange={(status) =>
          onChange({ ...filter, status: status === 'all' ? undefined : status })
        }
      />
      <SelectSheet<ChargeMethod | 'all'>
        isOpen={isMethodSheetOpen}
        title={t('charges.tab.methodFilter')}
        options={[
          { value: 'all', label: t('charges.tab.anyMethod') },
          ...METHODS.map((value) => ({ value, label: t(`charges.method.${value}`) })),
        ]}
        value={filter.method ?? 'all'}
        onSelect={(method) =>
          onChange({ ...filter, method: method === 'all' ? undefined : method })
        }
        onClose={() => setIsMethodSheetOpen(false)}
      />
    </>
  );
}
