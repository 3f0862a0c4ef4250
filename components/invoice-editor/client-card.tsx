import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ClientPicker } from '@/components/clients/client-picker';
import { Avatar } from '@/components/ui/avatar';
import { ListGroup } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { DraftValues } from '@/lib/invoice-editor/draft-values';

interface ClientCardProps {
  control: Control<DraftValues>;
  isPickerOpen: boolean;
  onPickerOpenChange(isOpen: boolean): void;
}

export function ClientCard({
  control,
  isPickerOpen,
  onPickerOpenChange,
}: ClientCardProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'client' });
  const client = field.value;
  return (
    <View className="gap-1.5">
      <ListGroup>
        <ListRow
          title={client?.name ?? t('editor.client.choose')}
          titleColor={client ? 'foreground' : 'primary'}
          subtitle={client?.email ?? t('editor.client.chooseHint')}
          subtitleLineCount={1}
          leading={client ? <Avatar name={client.name} /> : <IconDisc name="person-add-alt-1" />}
          onPress={() => onPickerOpenChange(true)}
        />
      </ListGroup>
      {fieldState.error && !client ? (
        <Text role="alert" variant="label" color="error">
          {fieldState.error.message}
        </Text>
      ) : null}
      <ClientPicker
        allowsOffline
        isOpen={isPickerOpen}
        selectedId={client?.id}
        onSelect={field.onChange}
        onClose={() => onPickerOpenChange(false)}
      />
    </View>
  );
}
