import NetInfo from '@react-native-community/netinfo';
import * as Clipboard from 'expo-clipboard';
import * as Device from 'expo-device';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import * as WebBrowser from 'expo-web-browser';
import { Platform, Share } from 'react-native';
import { runExternalFlow } from '@/lib/stores/lock';
import type { DeviceServices } from '../services';
import { ExpoDatePicker } from './date-picker';
import { expoDocuments } from './documents';
import { expoFiles } from './files';

const SECURE_STORE_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };
const RETURN_URL = Linking.createURL('session-return');

// NetInfo would otherwise probe a third-party URL. The API client probes our own server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const expoServices: Omit<DeviceServices, 'reader' | 'notifications'> = {
  deviceName: Device.modelName ?? Platform.OS,
  secureStorage: {
    getItem: (key) => SecureStore.getItemAsync(key, SECURE_STORE_OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, SECURE_STORE_OPTIONS),
    removeItem: (key) => SecureStore.deleteItemAsync(key, SECURE_STORE_OPTIONS),
  },
  unlock: {
    // isEnrolledAsync reports biometrics only, so it is false on a passcode-only phone.
    hasPasscode: async () =>
      (await LocalAuthentication.getEnrolledLevelAsync()) !==
      LocalAuthentication.SecurityLevel.NONE,
    authenticate: async (promptMessage) =>
      (await LocalAuthentication.authenticateAsync({ promptMessage })).success,
  },
  hideInAppSwitcher: () =>
    Platform.OS === 'ios'
      ? ScreenCapture.enableAppSwitcherProtectionAsync(1)
      : ScreenCapture.preventScreenCaptureAsync(),
  subscribeToNetwork: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  haptics: {
    signalTap: () => void Haptics.selectionAsync(),
    signalSuccess: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  },
  async copyText(text) {
    await Clipboard.setStringAsync(text);
  },
  async shareLink({ url, message }) {
    // expo-sharing takes local files only, and Android's share sheet ignores a separate `url`.
    await runExternalFlow(() => Share.share({ message: `${message} ${url}` }));
  },
  openSystemSettings: () => runExternalFlow(Linking.openSettings),
  async composeEmail(address) {
    await Linking.openURL(`mailto:${address}`);
  },
  browser: {
    returnUrl: RETURN_URL,
    async openPage(url) {
      await runExternalFlow(() => WebBrowser.openBrowserAsync(url));
    },
    async openSession(url) {
      const result = await runExternalFlow(() =>
        WebBrowser.openAuthSessionAsync(url, RETURN_URL, { preferEphemeralSession: true }),
      );
      return result.type === 'success' ? result.url : null;
    },
  },
  documents: expoDocuments,
  files: expoFiles,
  DatePicker: ExpoDatePicker,
};
