import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CODE_LENGTH, CodeInput } from '@/components/auth/code-input';
import { Button } from '@/components/ui/button';
import { StackHeader } from '@/components/ui/header';
import { ErrorNotice } from '@/components/ui/notice';
import { PageTitle } from '@/components/ui/page-title';
import { Screen } from '@/components/ui/screen';
import { isRefusal } from '@/lib/api/errors';
import {
  requestCodeMutation,
  verifyCodeMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { useDeviceServices } from '@/lib/device/services';
import { beginSession } from '@/lib/stores/session';
import { showToast } from '@/lib/stores/toast';

export default function CodeScreen(): ReactElement {
  const { t } = useTranslation();
  const { email } = useLocalSearchParams<{ email: string }>();
  const { deviceName } = useDeviceServices();
  const [code, setCode] = useState('');

  const verification = useMutation({
    ...verifyCodeMutation(),
    meta: { isReadOnly: true },
    onSuccess: beginSession,
    // A refused code is cleared for the next try. After a timeout it may still be right.
    onError: (error) => isRefusal(error) && setCode(''),
  });
  const codeRequest = useMutation({
    ...requestCodeMutation(),
    meta: { isReadOnly: true },
    onMutate: () => verification.reset(),
    onSuccess: () => showToast(t('auth.code.resent')),
  });

  function verifyDigits(digits: string): void {
    codeRequest.reset();
    verification.mutate({ body: { email, code: digits, deviceName } });
  }

  function changeCode(digits: string): void {
    setCode(digits);
    if (digits.length === CODE_LENGTH && digits !== code && !verification.isPending)
      verifyDigits(digits);
  }

  const footer = (
    <Button
      label={t('auth.code.submit')}
      isDisabled={code.length < CODE_LENGTH}
      isLoading={verification.isPending}
      onPress={() => verifyDigits(code)}
    />
  );
  return (
    <Screen header={<StackHeader />} footer={footer}>
      <PageTitle title={t('auth.code.title')} body={t('auth.code.body', { email })} />
      <CodeInput
        label={t('auth.code.label')}
        value={code}
        hasError={verification.isError && code === ''}
        onChange={changeCode}
      />
      <ErrorNotice error={verification.error ?? codeRequest.error} />
      <Button
        label={t('auth.code.resend')}
        variant="plain"
        isLoading={codeRequest.isPending}
        onPress={() => codeRequest.mutate({ body: { email } })}
      />
    </Screen>
  );
}
