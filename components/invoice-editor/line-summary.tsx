import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountText } from '@/components/ui/amount-text';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { readLine } from '@/lib/invoice-editor/draft-input';
import { listLineErrors } from '@/lib/invoice-editor/draft-validation';
import { isLineBlank, type LineValues } from '@/lib/invoice-editor/draft-values';
import type { Currency } from '@/shared/currencies';
import { formatLinePrice } from '@/shared/invoice-rules';
import { calculateLineCents } from '@/shared/invoice-totals';

interface LineSummaryProps {
  line: LineValues;
  index: number;
  currency: Currency;
  onPress(): void;
}

/** A collapsed line: its amount, or what it still needs. */
export function LineSummary({ line, index, currency, onPress }: LineSummaryProps): ReactElement {
  const { t } = useTranslation();
  const title = line.description.trim() || t('editor.lines.heading', { number: index + 1 });
  if (isLineBlank(line)) {
    return (
      <ListRow
        title={title}
        titleColor="muted"
        subtitle={t('editor.lines.empty')}
        onPress={onPress}
      />
    );
  }
  const item = readLine(line, currency);
  const [error] = listLineErrors(line, currency);
  if (error || !item) {
    return (
      <ListRow
        title={title}
        subtitle={error?.message}
        trailing={<Icon name="error" color="error" />}
        onPress={onPress}
      />
    );
  }
  return (
    <ListRow
      title={title}
      subtitle={formatLinePrice(item, currency)}
      trailing={<AmountText amountCents={calculateLineCents(item)} currency={currency} />}
      onPress={onPress}
    />
  );
}
