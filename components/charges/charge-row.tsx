import type { ReactElement } from 'react';
import { AmountText } from '@/components/ui/amount-text';
import { Avatar } from '@/components/ui/avatar';
import { ListRow } from '@/components/ui/list-row';
import type { Charge } from '@/lib/api/generated';
import { openRecord } from '@/lib/navigation';
import { ChargeBadge } from './charge-badge';

export function ChargeRow({ charge }: { charge: Charge }): ReactElement {
  return (
    <ListRow
      leading={<Avatar name={charge.clientName} />}
      title={charge.clientName}
      subtitle={charge.invoiceNumber ?? charge.description ?? charge.methodLabel}
      subtitleLineCount={1}
      trailing={
        <>
          <AmountText
            amountCents={charge.amountCents}
            currency={charge.currency}
            color={charge.status === 'failed' ? 'muted' : 'foreground'}
          />
          <ChargeBadge charge={charge} />
        </>
      }
      onPress={() => openRecord({ type: 'charge', id: charge.id })}
    />
  );
}
