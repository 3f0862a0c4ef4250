import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/avatar';
import { ListGroup } from '@/components/ui/card';
import { Icon, IconDisc } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { ListSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useClientSearch } from '@/hooks/clients/use-client-search';
import { getErrorMessage, isRefusal } from '@/lib/api/errors';
import type { ClientInput } from '@/lib/api/generated';
import { createClientMutation } from '@/lib/api/generated/@tanstack/react-query.gen';
import { summarizeClient, type ClientSummary } from '@/lib/clients/client-summary';
import { useIsOffline } from '@/lib/stores/connection';
import { saveLocalClient } from '@/lib/stores/invoice-drafts';
import { parseEmail } from '@/shared/email';
import { ClientFields, ClientSubmitButton, useClientForm } from './client-form';

interface ClientPickerProps {
  isOpen: boolean;
  selectedId?: string;
  /** Keeps a new client on the phone when the server cannot be reached, and lists such clients. */
  allowsOffline?: boolean;
  /** Called before `onClose`. */
  onSelect(client: ClientSummary): void;
  onClose(): void;
}

function SearchStatus({
  search,
}: {
  search: ReturnType<typeof useClientSearch>;
}): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isLoaded = search.hasClients !== undefined;
  if (isOffline && !isLoaded)
    return <Notice tone="warning" icon="cloud-off" body={t('clients.picker.offline')} />;
  if (search.error && !isOffline) {
    const action = { label: t('common.retry'), onPress: search.refetch };
    return <Notice tone="error" body={getErrorMessage(search.error)} action={action} />;
  }
  if (!isLoaded) return <ListSkeleton />;
  if (search.matches.length > 0 && !search.hasMore) return null;
  return (
    <Text variant="caption" color="muted" className="text-center">
      {t(search.matches.length > 0 ? 'common.searchForMore' : 'common.noMatches')}
    </Text>
  );
}

/** A sheet that searches the owner's clients or adds one. A half-typed client survives closing it. */
export function ClientPicker({
  isOpen,
  selectedId,
  allowsOffline = false,
  onSelect,
  onClose,
}: ClientPickerProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [searchText, setSearchText] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  // Chosen before the request, so that a retry makes one client.
  const [newClientId, setNewClientId] = useState(randomUUID);
  const form = useClientForm();
  const creation = useMutation(createClientMutation());
  const query = searchText.trim();
  const search = useClientSearch(query, allowsOffline);

  function closeSheet(): void {
    setSearchText('');
    setIsAdding(false);
    onClose();
  }

  function selectClient(client: ClientSummary): void {
    onSelect(summarizeClient(client));
    closeSheet();
  }

  function startAdding(): void {
    if (query !== '') form.setValue(parseEmail(query) ? 'email' : 'name', query);
    setIsAdding(true);
  }

  async function addClient(input: ClientInput): Promise<void> {
    const client = { ...input, id: newClientId };
    if (allowsOffline && isOffline) {
      saveLocalClient(client);
    } else {
      await creation.mutateAsync({ body: client }).catch((error: unknown) => {
        if (!allowsOffline || isRefusal(error)) throw error;
        saveLocalClient(client);
      });
    }
    selectClient(client);
    setNewClientId(randomUUID());
    form.reset();
  }

  if (isAdding || search.hasClients === false) {
    return (
      <Sheet
        isOpen={isOpen}
        title={t('clients.picker.add')}
        footer={<ClientSubmitButton form={form} label={t('clients.add')} onSubmit={addClient} />}
        onClose={isAdding ? () => setIsAdding(false) : closeSheet}
      >
        <ClientFields form={form} />
      </Sheet>
    );
  }
  return (
    <Sheet
      isOpen={isOpen}
      isTall
      title={t('clients.picker.title')}
      header={
        <SearchField label={t('clients.search')} value={searchText} onChangeText={setSearchText} />
      }
      onClose={closeSheet}
    >
      <ListGroup>
        <ListRow
          title={query ? t('clients.picker.addNamed', { name: query }) : t('clients.picker.add')}
          titleColor="primary"
          leading={<IconDisc name="add" />}
          trailing={null}
          onPress={startAdding}
        />
        {search.matches.map((client) => (
          <ListRow
            key={client.id}
            title={client.name}
            subtitle={client.email}
            subtitleLineCount={1}
            leading={<Avatar name={client.name} />}
            trailing={client.id === selectedId ? <Icon name="check" color="primary" /> : null}
            onPress={() => selectClient(client)}
          />
        ))}
      </ListGroup>
      <SearchStatus search={search} />
    </Sheet>
  );
}
