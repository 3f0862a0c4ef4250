import { router, type Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GoalProgress } from '@/components/goals/goal-progress';
import { AmountText } from '@/components/ui/amount-text';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { Goal, OpenInvoices } from '@/lib/api/generated';
import { abbreviateRule, describeOutlook, describeRule } from '@/lib/goals/descriptions';
import { formatAmount } from '@/shared/amounts';

interface TileProps {
  title: string;
  caption?: string;
  href: Href;
  children: ReactNode;
}

function Tile({ title, caption, href, children }: TileProps): ReactElement {
  return (
    <Card className="min-w-[150px] flex-1 gap-1 pr-3.5" onPress={() => router.navigate(href)}>
      <Text variant="caption" color="muted" numberOfLines={1}>
        {title}
      </Text>
      {children}
      {caption ? (
        <Text variant="caption" color="muted" className="mt-0.5 text-[12px] leading-4">
          {caption}
        </Text>
      ) : null}
    </Card>
  );
}

function InvoicesTile({ count, overdueCount, amountDueUsdCents }: OpenInvoices): ReactElement {
  const { t } = useTranslation();
  const title = t('home.invoices.title');
  if (count === 0) {
    return (
      <Tile title={title} caption={t('home.invoices.noneCaption')} href="/invoices">
        <Text variant="section">{t('home.invoices.none')}</Text>
      </Tile>
    );
  }
  const hasOverdue = overdueCount > 0;
  return (
    <Tile title={title} href={hasOverdue ? '/invoices?status=overdue' : '/invoices?status=sent'}>
      <Text variant="section">
        {t('home.invoices.summary', {
          invoiceCount: count,
          amount: formatAmount(amountDueUsdCents),
        })}
      </Text>
      <Badge
        className="mt-0.5 self-start"
        tone={hasOverdue ? 'error' : 'success'}
        label={
          hasOverdue
            ? t('home.invoices.overdue', { invoiceCount: overdueCount })
            : t('home.invoices.onTime')
        }
      />
    </Tile>
  );
}

function GoalTile({ goal }: { goal: Goal | undefined }): ReactElement {
  const { t } = useTranslation();
  if (!goal) {
    return (
      <Tile
        title={t('home.taxOffer.title')}
        caption={t('home.taxOffer.caption')}
        href="/goals/new?preset=taxes"
      >
        <Text variant="section" color="primary">
          {t('home.taxOffer.action')}
        </Text>
      </Tile>
    );
  }
  return (
    <Tile
      title={t('home.goalTitle', { name: goal.name, rule: abbreviateRule(goal) })}
      caption={describeOutlook(goal) || describeRule(goal)}
      href={`/goals/${goal.id}`}
    >
      <AmountText variant="section" amountCents={goal.balanceCents} />
      <GoalProgress goal={goal} />
    </Tile>
  );
}

/** Two tiles side by side, or stacked on a narrow phone. */
export function HomeTiles({
  invoicesDue,
  goal,
}: {
  invoicesDue: OpenInvoices;
  goal: Goal | undefined;
}): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-3">
      <InvoicesTile {...invoicesDue} />
      <GoalTile goal={goal} />
    </View>
  );
}
