import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { DeviceServicesContext, type DeviceServices } from '@/lib/device/services';

const routeContext = require.context('../app', true, /\.tsx?$/);

export function Root({ services }: { services: DeviceServices }): ReactElement {
  return (
    <DeviceServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </DeviceServicesContext>
  );
}
