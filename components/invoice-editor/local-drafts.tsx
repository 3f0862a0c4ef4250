import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountText } from '@/components/ui/amount-text';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { ListGroup } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { useLocalDrafts } from '@/hooks/invoice-editor/use-local-drafts';
import { formatUpdateTime } from '@/lib/dates';
import { calculateDraftTotals } from '@/lib/invoice-editor/draft-input';
import type { LocalDraft } from '@/lib/stores/invoice-drafts';

function LocalDraftRow({ draft }: { draft: LocalDraft }): ReactElement {
  const { t } = useTranslation();
  const { id, values, editedAt, refusalMessage } = draft;
  const { client, currency } = values;
  return (
    <ListRow
      title={client?.name ?? t('editor.localDrafts.noClient')}
      subtitle={
        refusalMessage ?? t('editor.localDrafts.edited', { time: formatUpdateTime(editedAt) })
      }
      leading={client ? <Avatar name={client.name} /> : <IconDisc name="edit" tone="muted" />}
      trailing={
        <>
          <AmountText amountCents={calculateDraftTotals(values).totalCents} currency={currency} />
          {refusalMessage ? (
            <Badge label={t('editor.localDrafts.refusedBadge')} tone="warning" />
          ) : (
            <Badge label={t('editor.localDrafts.badge')} />
          )}
        </>
      }
      onPress={() => router.push(`/invoices/${id}/edit`)}
    />
  );
}

/** The drafts that exist only on this phone. Renders nothing when there are none. */
export function LocalDraftRows(): ReactElement | null {
  const drafts = useLocalDrafts();
  if (drafts.length === 0) return null;
  return (
    <ListGroup>
      {drafts.map((draft) => (
        <LocalDraftRow key={draft.id} draft={draft} />
      ))}
    </ListGroup>
  );
}
