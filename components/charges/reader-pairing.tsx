import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { IconDisc } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { PageTitle } from '@/components/ui/page-title';
import { ListSkeleton } from '@/components/ui/skeleton';
import type { Reader, ReaderDevice } from '@/lib/device/reader';

/** Lists the readers nearby, and connects to the one that the owner chooses. */
export function ReaderPairing({
  reader,
  onConnected,
}: {
  reader: Reader;
  onConnected(device: ReaderDevice): void;
}): ReactElement {
  const { t } = useTranslation();
  const discovery = useQuery({
    queryKey: ['readerDevices'],
    queryFn: () => reader.discoverDevices(),
    networkMode: 'always',
    gcTime: 0,
    meta: { isTransient: true },
  });
  const pairing = useMutation({
    mutationFn: (device: ReaderDevice) => reader.connect(device),
    meta: { isReadOnly: true },
  });
  const devices = discovery.data ?? [];

  if (devices.length === 0 && !discovery.isFetching) {
    return (
      <EmptyState
        icon="bluetooth-disabled"
        tone="muted"
        title={t('charges.reader.noneTitle')}
        body={t('charges.reader.noneBody')}
        action={{ label: t('charges.reader.searchAgain'), onPress: discovery.refetch }}
      />
    );
  }
  return (
    <>
      <PageTitle title={t('charges.reader.pairTitle')} body={t('charges.reader.pairBody')} />
      {pairing.isError && <Notice tone="error" body={t('charges.reader.pairingFailed')} />}
      {devices.length === 0 ? (
        <ListSkeleton rowCount={2} />
      ) : (
        <ListGroup>
          {devices.map((device) => {
            const isConnecting = pairing.isPending && pairing.variables.id === device.id;
            return (
              <ListRow
                key={device.id}
                leading={<IconDisc name={isConnecting ? 'bluetooth-searching' : 'contactless'} />}
                title={device.name}
                subtitle={
                  isConnecting
                    ? t('charges.reader.connecting')
                    : t('charges.reader.battery', { percent: device.batteryPercent })
                }
                isDisabled={pairing.isPending}
                onPress={() => pairing.mutate(device, { onSuccess: () => onConnected(device) })}
              />
            );
          })}
        </ListGroup>
      )}
    </>
  );
}
