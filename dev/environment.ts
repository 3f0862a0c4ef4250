/* eslint-disable @typescript-eslint/no-require-imports -- Each module loads only where it can run. */
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { DeviceServices } from '@/lib/device/services';
import { standInNotifications } from './stand-in-notifications';

interface DevEnvironment {
  apiUrl: string;
  services: Omit<DeviceServices, 'reader'>;
}

const API_PORT = String(Constants.expoConfig?.extra?.apiPort);

function loadBrowserEnvironment(): DevEnvironment {
  const { browserServices } = require('./browser-services') as typeof import('./browser-services');
  // End-to-end tests point the preview at their own server through local storage.
  const apiUrl = localStorage.getItem('dev.apiUrl') ?? `http://${location.hostname}:${API_PORT}`;
  return { apiUrl, services: { ...browserServices, notifications: standInNotifications } };
}

function loadPhoneEnvironment(): DevEnvironment {
  const { expoServices } =
    require('@/lib/device/expo/services') as typeof import('@/lib/device/expo/services');
  // Expo Go has no remote notifications, and on Android it throws when the module is imported.
  const notifications = isRunningInExpoGo()
    ? standInNotifications
    : (
        require('@/lib/device/expo/notifications') as typeof import('@/lib/device/expo/notifications')
      ).expoNotifications;
  // The API runs on the computer that serves this bundle.
  const host = Constants.expoConfig?.hostUri?.split(':')[0];
  return { apiUrl: `http://${host}:${API_PORT}`, services: { ...expoServices, notifications } };
}

export function loadDevEnvironment(): DevEnvironment {
  return Platform.OS === 'web' ? loadBrowserEnvironment() : loadPhoneEnvironment();
}
