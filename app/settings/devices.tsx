import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/badge';
import { ListGroup } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { StackHeader } from '@/components/ui/header';
import { IconDisc } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { QueryScreen } from '@/components/ui/query-screen';
import { ListSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import type { Device } from '@/lib/api/generated';
import {
  listDevicesOptions,
  revokeDeviceMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { formatShortDate, formatUpdateTime } from '@/lib/dates';
import { showToast } from '@/lib/stores/toast';

function DeviceRow({ device, onRevoke }: { device: Device; onRevoke(): void }): ReactElement {
  const { t } = useTranslation();
  const { name, isCurrent, signedInAt, lastActiveAt } = device;
  const signedIn = t('settings.devices.signedIn', { date: formatShortDate(signedInAt) });
  const lastActive = t('settings.devices.lastActive', { time: formatUpdateTime(lastActiveAt) });
  return (
    <ListRow
      leading={<IconDisc name="smartphone" tone={isCurrent ? 'primary' : 'muted'} />}
      title={name}
      subtitle={isCurrent ? signedIn : `${signedIn}\n${lastActive}`}
      subtitleLineCount={4}
      trailing={
        isCurrent ? (
          <Badge tone="primary" label={t('settings.devices.current')} />
        ) : (
          <IconButton
            icon="logout"
            label={t('settings.devices.remove', { name })}
            onPress={onRevoke}
          />
        )
      }
    />
  );
}

function RevokeSheet({ device, onClose }: { device: Device; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { id, name } = device;
  const revocation = useMutation({
    ...revokeDeviceMutation(),
    onSuccess() {
      onClose();
      showToast(t('settings.devices.removed', { name }));
    },
  });
  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={t('settings.devices.removeTitle', { name })}
      body={t('settings.devices.removeBody')}
      confirmLabel={t('settings.devices.confirm')}
      request={revocation}
      onConfirm={() => revocation.mutate({ path: { id } })}
      onClose={onClose}
    />
  );
}

export default function DevicesScreen(): ReactElement {
  const { t } = useTranslation();
  // Never fresh: a sign-in alert opens this screen to show a device that was just added.
  const query = useQuery({ ...listDevicesOptions(), staleTime: 0 });
  const [selectedDevice, setSelectedDevice] = useState<Device | null>(null);

  return (
    <QueryScreen
      query={query}
      header={<StackHeader title={t('settings.devices.title')} />}
      skeleton={<ListSkeleton rowCount={2} />}
    >
      {({ items }) => (
        <>
          <Text color="muted">{t('settings.devices.body')}</Text>
          <ListGroup>
            {items.map((device) => (
              <DeviceRow
                key={device.id}
                device={device}
                onRevoke={() => setSelectedDevice(device)}
              />
            ))}
          </ListGroup>
          {selectedDevice && (
            <RevokeSheet device={selectedDevice} onClose={() => setSelectedDevice(null)} />
          )}
        </>
      )}
    </QueryScreen>
  );
}
