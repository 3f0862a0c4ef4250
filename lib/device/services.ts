import { createContext, useContext, type ComponentType } from 'react';
import type { Reader } from './reader';

type Unsubscribe = () => void;

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface PickedFile {
  name: string;
  mimeType: string;
  sizeBytes: number;
  /** For a thumbnail. */
  uri: string;
  /** What `FormData.append` takes for this file. */
  formPart: Blob;
}

/** Mounted only while open. Dates are calendar dates, `YYYY-MM-DD`. */
export interface DatePickerProps {
  title: string;
  date: string;
  minimumDate: string;
  maximumDate?: string;
  /** Makes distant years quick to reach, as for a date of birth. */
  isYearFirst?: boolean;
  onSelect(date: string): void;
  onDismiss(): void;
}

/** Everything native that the app uses. An entry point hands an implementation to `Root`. */
export interface DeviceServices {
  deviceName: string;
  secureStorage: SecureStorage;
  unlock: {
    /** True when the phone has any screen lock, with or without biometrics. */
    hasPasscode(): Promise<boolean>;
    authenticate(promptMessage: string): Promise<boolean>;
  };
  hideInAppSwitcher(): Promise<void>;
  subscribeToNetwork(listener: (isConnected: boolean) => void): Unsubscribe;
  haptics: { signalTap(): void; signalSuccess(): void };
  copyText(text: string): Promise<void>;
  shareLink(link: { url: string; message: string }): Promise<void>;
  openSystemSettings(): Promise<void>;
  composeEmail(address: string): Promise<void>;
  browser: {
    /** A hosted page redirects here to end `openSession`. */
    returnUrl: string;
    /** On Android this resolves when the page opens, not when it closes. */
    openPage(url: string): Promise<void>;
    /** Resolves to the URL that the page redirected to, or to null when the owner closed it. */
    openSession(url: string): Promise<string | null>;
  };
  documents: {
    /** Shows the system's print preview of a self-contained HTML document. */
    previewHtml(html: string): Promise<void>;
    shareHtmlAsPdf(html: string, fileName: string): Promise<void>;
    shareFile(file: { bytes: ArrayBuffer; fileName: string; mimeType: string }): Promise<void>;
    /** Deletes the files that were written for sharing. */
    clearCache(): void;
  };
  /** Each resolves to an empty list when cancelled. HEIC images arrive as JPEG. */
  files: {
    takePhoto(): Promise<PickedFile[] | 'denied'>;
    pickPhotos(options: { isMultiple: boolean; maximumWidth?: number }): Promise<PickedFile[]>;
    pickDocuments(): Promise<PickedFile[]>;
  };
  notifications: {
    getPermission(): Promise<PermissionStatus>;
    requestPermission(): Promise<PermissionStatus>;
    getPushToken(): Promise<{ token: string; platform: 'ios' | 'android' }>;
    /** Reports each tap once with the push's data, including the tap that launched the app. */
    subscribeToTaps(listener: (data: Record<string, unknown>) => void): Unsubscribe;
    subscribeToArrivals(listener: () => void): Unsubscribe;
  };
  DatePicker: ComponentType<DatePickerProps>;
  /** Null when the build has no card reader. */
  reader: Reader | null;
}

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  const services = useContext(DeviceServicesContext);
  if (!services) throw new Error('useDeviceServices was called outside Root');
  return services;
}
