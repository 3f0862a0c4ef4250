import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '@/components/ui/choices';
import { DateField } from '@/components/ui/date-field';
import { SectionHeader } from '@/components/ui/section-header';
import { SelectSheet } from '@/components/ui/select-sheet';
import { DIRECTIONS, PERIODS, type ActivityFilter } from '@/hooks/accounts/use-activity-filter';
import { useToday } from '@/hooks/use-current-user';

const EARLIEST_DATE = '2000-01-01';

export function ActivityFilters({ filter }: { filter: ActivityFilter }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [isChoosingPeriod, setIsChoosingPeriod] = useState(false);
  const { direction, period, from, to } = filter.values;
  const dateLimits = { minimumDate: EARLIEST_DATE, maximumDate: today };
  return (
    <>
      <SectionHeader
        title={t('accounts.activity.title')}
        action={{
          label: t(`accounts.activity.periods.${period}`),
          onPress: () => setIsChoosingPeriod(true),
        }}
      />
      <Chips
        options={DIRECTIONS.map((value) => ({
          value,
          label: t(`accounts.activity.directions.${value}`),
        }))}
        value={direction}
        onChange={(value) => filter.update({ direction: value })}
      />
      {period === 'custom' && (
        <>
          {/* A date that crosses the other end moves that end too, so the range is never reversed. */}
          <DateField
            {...dateLimits}
            label={t('accounts.activity.from')}
            value={from}
            onChange={(date) => filter.update({ from: date, to: date > to ? date : to })}
          />
          <DateField
            {...dateLimits}
            label={t('accounts.activity.to')}
            value={to}
            onChange={(date) => filter.update({ to: date, from: date < from ? date : from })}
          />
        </>
      )}
      <SelectSheet
        isOpen={isChoosingPeriod}
        title={t('accounts.activity.dates')}
        options={PERIODS.map((value) => ({
          value,
          label: t(`accounts.activity.periods.${value}`),
        }))}
        value={period}
        onSelect={(value) => filter.update({ period: value })}
        onClose={() => setIsChoosingPeriod(false)}
      />
    </>
  );
}
