import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AddressFields } from '@/components/onboarding/address-fields';
import { EMPTY_IDENTITY } from '@/components/onboarding/identity-values';
import { PhoneField } from '@/components/onboarding/phone-field';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FormError, FormTextField } from '@/components/ui/form-fields';
import { StackHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { SummaryRow } from '@/components/ui/summary-row';
import { Text } from '@/components/ui/text';
import { showRequestError, useAppForm } from '@/hooks/use-app-form';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import type { Address, User } from '@/lib/api/generated';
import { getMeOptions, updateProfileMutation } from '@/lib/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/lib/api/query-client';
import { formatLongDate } from '@/lib/dates';
import { goBack } from '@/lib/navigation';
import { showToast } from '@/lib/stores/toast';
import { createTextValidator } from '@/lib/validation';
import { LogoCard } from './logo-card';
import { TimeZoneField } from './time-zone-field';

interface ProfileValues {
  businessName: string;
  phone: string;
  timeZone: string;
  address: typeof EMPTY_IDENTITY.address;
}

function IdentityCard({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <SummaryRow label={t('auth.onboarding.legalName')} value={user.legalName ?? ''} />
      {user.dob ? (
        <SummaryRow label={t('auth.onboarding.dob')} value={formatLongDate(user.dob)} />
      ) : null}
      <SummaryRow label={t('settings.profile.email')} value={user.email} />
      <Text variant="caption" color="muted">
        {t('settings.profile.identityNote')}
      </Text>
    </Card>
  );
}

export function ProfileForm({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const form = useAppForm<ProfileValues>({
    businessName: user.businessName ?? '',
    phone: user.phone ?? '',
    timeZone: user.timeZone,
    address: { ...EMPTY_IDENTITY.address, ...user.address },
  });
  const { isDirty } = form.formState;
  const discardGuard = useDiscardGuard(isDirty);

  const update = useMutation({
    ...updateProfileMutation(),
    onSuccess(savedUser) {
      queryClient.setQueryData(getMeOptions().queryKey, savedUser);
      showToast(t('settings.profile.saved'));
      discardGuard.release();
      goBack();
    },
    onError: (error) => showRequestError(form, error),
  });

  function saveProfile({ address, phone, ...values }: ProfileValues): void {
    // The picker offers only valid states.
    update.mutate({ body: { ...values, address: address as Address, phone: phone || null } });
  }

  const footer = (
    <>
      <FormError control={form.control} />
      <Button
        label={t('settings.profile.save')}
        isLoading={update.isPending}
        isDisabled={!isDirty}
        onPress={form.handleSubmit(saveProfile)}
      />
    </>
  );

  return (
    <Screen header={<StackHeader title={t('settings.profile.title')} />} footer={footer}>
      <LogoCard />
      <FormProvider {...form}>
        <FormTextField
          control={form.control}
          name="businessName"
          validate={createTextValidator({ isRequired: false })}
          label={t('auth.onboarding.businessName')}
          hint={t('settings.profile.invoiceNote')}
          isOptional
          autoCapitalize="words"
          returnKeyType="done"
        />
        <PhoneField />
        <TimeZoneField savedTimeZone={user.timeZone} />
        <SectionHeader title={t('settings.profile.address')} />
        <AddressFields />
      </FormProvider>
      <SectionHeader title={t('settings.profile.identity')} />
      <IdentityCard user={user} />
      {discardGuard.sheet}
    </Screen>
  );
}
