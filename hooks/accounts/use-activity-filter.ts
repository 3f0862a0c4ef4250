import moment from 'moment';
import { useState } from 'react';
import { useToday } from '@/hooks/use-current-user';
import { useDebouncedValue } from '@/hooks/use-debounced-value';

export const DIRECTIONS = ['all', 'in', 'out'] as const;
export const PERIODS = ['any', 'thisMonth', 'lastMonth', 'thisYear', 'lastYear', 'custom'] as const;

const CALENDAR_PERIODS = {
  thisMonth: { unit: 'month', offset: 0 },
  lastMonth: { unit: 'month', offset: 1 },
  thisYear: { unit: 'year', offset: 0 },
  lastYear: { unit: 'year', offset: 1 },
} as const;

interface FilterValues {
  direction: (typeof DIRECTIONS)[number];
  period: (typeof PERIODS)[number];
  /** Inclusive, and used only by the custom period. */
  from: string;
  to: string;
  searchText: string;
}

export interface ActivityFilter {
  values: FilterValues;
  /** The query parameters of the transaction list and of its export. */
  params: { direction?: 'in' | 'out'; from?: string; to?: string; query?: string };
  isActive: boolean;
  update(changes: Partial<FilterValues>): void;
  clear(): void;
}

/** Returns the first and last dates of a calendar period, as `YYYY-MM-DD`. */
export function getCalendarRange(
  period: keyof typeof CALENDAR_PERIODS,
  today: string,
): { from: string; to: string } {
  const { unit, offset } = CALENDAR_PERIODS[period];
  const date = moment(today).subtract(offset, unit);
  return {
    from: date.startOf(unit).format('YYYY-MM-DD'),
    to: date.endOf(unit).format('YYYY-MM-DD'),
  };
}

function getDateRange(
  { period, from, to }: FilterValues,
  today: string,
): { from?: string; to?: string } {
  if (period === 'any') return {};
  return period === 'custom' ? { from, to } : getCalendarRange(period, today);
}

export function useActivityFilter(): ActivityFilter {
  const today = useToday();
  const initialValues: FilterValues = {
    direction: 'all',
    period: 'any',
    from: `${today.slice(0, 7)}-01`,
    to: today,
    searchText: '',
  };
  const [values, setValues] = useState(initialValues);
  const query = useDebouncedValue(values.searchText.trim());
  const params = {
    direction: values.direction === 'all' ? undefined : values.direction,
    query: query || undefined,
    ...getDateRange(values, today),
  };
  return {
    values,
    params,
    isActive: Object.values(params).some(Boolean),
    update: (changes) => setValues({ ...values, ...changes }),
    clear: () => setValues(initialValues),
  };
}
