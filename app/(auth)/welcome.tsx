import { useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WelcomeHero } from '@/components/auth/welcome-hero';
import { Button } from '@/components/ui/button';
import { DemoLabel } from '@/components/ui/demo-label';
import { FormError, FormTextField } from '@/components/ui/form-fields';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { showRequestError, useAppForm } from '@/hooks/use-app-form';
import { buildServerUrl } from '@/lib/api/client';
import {
  getServiceInfoOptions,
  requestCodeMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { useDeviceServices } from '@/lib/device/services';
import { validateEmail } from '@/lib/validation';
import { parseEmail } from '@/shared/email';

export default function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { browser } = useDeviceServices();
  const serviceInfo = useQuery(getServiceInfoOptions());
  const form = useAppForm<{ email: string }>({ email: '' });
  const codeRequest = useMutation({
    ...requestCodeMutation(),
    meta: { isReadOnly: true },
    onSuccess: (_data, { body }) => router.push({ pathname: '/code', params: body }),
    onError: (error) => showRequestError(form, error),
  });
  const submitForm = form.handleSubmit(({ email }) =>
    codeRequest.mutate({ body: { email: parseEmail(email) ?? email } }),
  );

  const footer = (
    <>
      <FormError control={form.control} />
      <Button label={t('common.continue')} isLoading={codeRequest.isPending} onPress={submitForm} />
    </>
  );
  return (
    <Screen footer={footer}>
      <WelcomeHero />
      <FormTextField
        control={form.control}
        name="email"
        validate={validateEmail}
        label={t('auth.welcome.email')}
        placeholder={t('auth.welcome.emailPlaceholder')}
        hint={t('auth.welcome.emailHint')}
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => void submitForm()}
      />
      <View className="-mb-4 gap-1">
        <Text variant="caption" color="muted" className="text-center">
          {t('auth.welcome.disclosure')}
          {(['terms', 'privacy'] as const).map((page) => (
            <Text
              key={page}
              role="link"
              variant="label"
              color="primary"
              onPress={() => void browser.openPage(buildServerUrl(`/legal/${page}`))}
            >
              {`  ${t(`auth.welcome.${page}`)}`}
            </Text>
          ))}
        </Text>
        <DemoLabel isDemo={serviceInfo.data?.isDemo} />
      </View>
    </Screen>
  );
}
