import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { ListGroup } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { ClientSummary } from '@/lib/clients/client-summary';
import { ClientPicker } from './client-picker';

interface ClientFieldProps {
  client: ClientSummary | null | undefined;
  /** Shown, like `error`, only while no client is chosen. */
  hint: string;
  error?: string;
  allowsOffline?: boolean;
  isPickerOpen: boolean;
  onPickerOpenChange(isOpen: boolean): void;
  onChange(client: ClientSummary): void;
}

/** The chosen client of an invoice or a charge. Pressing it opens the picker. */
export function ClientField({
  client,
  hint,
  error,
  allowsOffline,
  isPickerOpen,
  onPickerOpenChange,
  onChange,
}: ClientFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <ListGroup>
        <ListRow
          title={client?.name ?? t('clients.picker.title')}
          titleColor={client ? 'foreground' : 'primary'}
          subtitle={client?.email ?? hint}
          subtitleLineCount={1}
          leading={client ? <Avatar name={client.name} /> : <IconDisc name="person-add-alt-1" />}
          onPress={() => onPickerOpenChange(true)}
        />
      </ListGroup>
      {error && !client ? (
        <Text role="alert" variant="label" color="error">
          {error}
        </Text>
      ) : null}
      <ClientPicker
        allowsOffline={allowsOffline}
        isOpen={isPickerOpen}
        selectedId={client?.id}
        onSelect={onChange}
        onClose={() => onPickerOpenChange(false)}
      />
    </View>
  );
}
