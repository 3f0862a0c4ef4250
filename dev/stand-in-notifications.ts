import type { DeviceServices, PermissionStatus } from '@/lib/device/services';

let permission: PermissionStatus = 'undetermined';

export const standInNotifications: DeviceServices['notifications'] = {
  getPermission: async () => permission,
  requestPermission: async () => (permission = 'granted'),
  getPushToken: async () => ({ token: 'dev-push-token', platform: 'ios' }),
  subscribeToTaps: () => () => undefined,
  subscribeToArrivals: () => () => undefined,
};
