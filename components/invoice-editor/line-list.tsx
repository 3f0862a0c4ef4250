import { memo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import type { DraftForm } from '@/hooks/invoice-editor/use-draft-form';
import type { LineListState } from '@/hooks/invoice-editor/use-line-list';
import type { Currency } from '@/shared/currencies';
import { LIMITS } from '@/shared/limits';
import { LineFields } from './line-fields';
import { LineSummary } from './line-summary';

interface CollapsedLineProps {
  getValues: DraftForm['getValues'];
  index: number;
  currency: Currency;
  onOpen(index: number): void;
}

// A line changes only while it is open or with the currency, so this needs no subscription.
const CollapsedLine = memo(function CollapsedLine({
  getValues,
  index,
  currency,
  onOpen,
}: CollapsedLineProps): ReactElement {
  const line = { ...getValues(`lines.${index}`) };
  return (
    <LineSummary line={line} index={index} currency={currency} onPress={() => onOpen(index)} />
  );
});

export function LineList({ form, lines }: { form: DraftForm; lines: LineListState }): ReactElement {
  const { t } = useTranslation();
  const currency = useWatch({ control: form.control, name: 'currency' });
  const { lineKeys, openIndex } = lines;
  const isFull = lineKeys.length >= LIMITS.invoiceLineCount;
  return (
    <>
      <SectionHeader title={t('editor.lines.title')} />
      <ListGroup>
        {lineKeys.map((key, index) =>
          index === openIndex ? (
            <LineFields
              key={key}
              form={form}
              index={index}
              currency={currency}
              onRemove={lineKeys.length > 1 ? () => lines.removeLine(index) : undefined}
            />
          ) : (
            <CollapsedLine
              key={key}
              getValues={form.getValues}
              index={index}
              currency={currency}
              onOpen={lines.openLine}
            />
          ),
        )}
        <ListRow
          title={t('editor.lines.add')}
          titleColor="primary"
          subtitle={isFull ? t('editor.lines.limit', { limit: LIMITS.invoiceLineCount }) : null}
          leading={<Icon name="add-circle" color="primary" />}
          trailing={null}
          isDisabled={isFull}
          onPress={lines.addLine}
        />
      </ListGroup>
    </>
  );
}
