import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CreditSummary } from '@/components/protection/credit-summary';
import { MilestoneCard } from '@/components/protection/milestone-card';
import { Button } from '@/components/ui/button';
import { StackHeader } from '@/components/ui/header';
import { Notice } from '@/components/ui/notice';
import { QueryScreen } from '@/components/ui/query-screen';
import { SectionHeader } from '@/components/ui/section-header';
import { getCreditProfileOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

export default function CreditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(getCreditProfileOptions());
  return (
    <QueryScreen query={query} header={<StackHeader title={t('protection.credit.header')} />}>
      {(profile) => (
        <>
          <CreditSummary profile={profile} />
          <SectionHeader title={t('protection.credit.servicesTitle')} />
          {profile.milestones.map((milestone) => (
            <MilestoneCard key={milestone.service} milestone={milestone} profile={profile} />
          ))}
          <Notice tone="muted" body={t('protection.credit.disclaimer')} />
          <Button
            label={t('protection.credit.viewInvoices')}
            variant="tinted"
            icon="shield"
            onPress={() => router.dismissTo('/invoices?status=sent')}
          />
        </>
      )}
    </QueryScreen>
  );
}
