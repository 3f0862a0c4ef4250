import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ClientPicker } from '@/components/clients/client-picker';
import { Avatar } from '@/components/ui/avatar';
import { ListGroup } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { Payer } from './charge-draft';

interface PayerFieldProps {
  payer: Payer | undefined;
  /** Shows an error while no client is chosen. */
  isSubmitted: boolean;
  onChange(payer: Payer): void;
}

export function PayerField({ payer, isSubmitted, onChange }: PayerFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <View className="gap-1.5">
      <ListGroup>
        <ListRow
          leading={payer ? <Avatar name={payer.name} /> : <IconDisc name="person-add" />}
          title={payer?.name ?? t('charges.form.chooseClient')}
          subtitle={payer?.email ?? t('charges.form.clientHint')}
          subtitleLineCount={1}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListGroup>
      {isSubmitted && !payer && (
        <Text role="alert" variant="label" color="error">
          {t('charges.form.clientRequired')}
        </Text>
      )}
      <ClientPicker
        isOpen={isPickerOpen}
        selectedId={payer?.id}
        onSelect={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}
