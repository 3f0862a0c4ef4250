import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PayerField } from '@/components/charges/payer-field';
import { PaymentLink } from '@/components/charges/payment-link';
import { Button } from '@/components/ui/button';
import { StackHeader } from '@/components/ui/header';
import { MoneyButton } from '@/components/ui/money-button';
import { PageTitle } from '@/components/ui/page-title';
import { Screen } from '@/components/ui/screen';
import { useCreatePaymentLink } from '@/hooks/charges/use-create-payment-link';
import { usePayer } from '@/hooks/charges/use-payer';

export default function SaveMethodScreen(): ReactElement {
  const { t } = useTranslation();
  const [payer, setPayer] = usePayer();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const linking = useCreatePaymentLink();

  function createLink(sendEmail: boolean): void {
    setIsSubmitted(true);
    if (payer) linking.mutate({ body: { clientId: payer.id, sendEmail } });
  }

  if (linking.data) return <PaymentLink id={linking.data.id} initialRequest={linking.data} />;

  const footer = (
    <>
      <MoneyButton
        action={{ ...linking, isChecking: false }}
        label={t('charges.saveMethod.email')}
        onPress={() => createLink(true)}
      />
      <Button
        variant="plain"
        label={t('charges.review.action.hosted')}
        isDisabled={linking.isPending}
        onPress={() => createLink(false)}
      />
    </>
  );
  return (
    <Screen
      header={<StackHeader title={t('charges.saveMethod.title')} leading="close" />}
      footer={footer}
    >
      <PageTitle title={t('charges.saveMethod.heading')} body={t('charges.saveMethod.body')} />
      <PayerField payer={payer} isSubmitted={isSubmitted} onChange={setPayer} />
    </Screen>
  );
}
