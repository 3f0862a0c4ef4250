import type { DeviceServices, PickedFile } from '@/lib/device/services';
import { BrowserDatePicker } from './browser-date-picker';

const SESSION_POLL_MS = 200;

function downloadBlob(blob: Blob, fileName: string): void {
  Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(blob),
    download: fileName,
  }).click();
}

function pickBrowserFiles(accept: string, multiple: boolean): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
  return new Promise((resolve) => {
    input.oncancel = () => resolve([]);
    input.onchange = () =>
      resolve(
        Array.from(input.files ?? [], (file) => ({
          name: file.name,
          mimeType: file.type,
          sizeBytes: file.size,
          uri: URL.createObjectURL(file),
          formPart: file,
        })),
      );
    input.click();
  });
}

const RETURN_URL = `${location.origin}/session-return.html`;

/** Resolves to the URL that the popup returns to, or to null when it is closed first. */
function openPopupSession(url: string): Promise<string | null> {
  const popup = window.open(url, '_blank');
  return new Promise((resolve) => {
    let returnedUrl: string | null = null;
    const channel = new BroadcastChannel('session-return');
    channel.onmessage = (event: MessageEvent<string>) => (returnedUrl = event.data);
    const timer = setInterval(() => {
      if (!returnedUrl && !popup?.closed) return;
      clearInterval(timer);
      channel.close();
      popup?.close();
      resolve(returnedUrl);
    }, SESSION_POLL_MS);
  });
}

/** Stand-ins for the browser preview. Local storage `dev.unlock` may be `cancel` or `no-passcode`. */
export const browserServices: Omit<DeviceServices, 'reader' | 'notifications'> = {
  deviceName: 'Browser preview',
  secureStorage: {
    getItem: async (key) => localStorage.getItem(`dev.secure.${key}`),
    setItem: async (key, value) => localStorage.setItem(`dev.secure.${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`dev.secure.${key}`),
  },
  unlock: {
    hasPasscode: async () => localStorage.getItem('dev.unlock') !== 'no-passcode',
    authenticate: async () => localStorage.getItem('dev.unlock') !== 'cancel',
  },
  hideInAppSwitcher: async () => undefined,
  subscribeToNetwork(listener) {
    const reportStatus = () => listener(navigator.onLine);
    const controller = new AbortController();
    addEventListener('online', reportStatus, controller);
    addEventListener('offline', reportStatus, controller);
    return () => controller.abort();
  },
  haptics: { signalTap: () => undefined, signalSuccess: () => undefined },
  copyText: (text) => navigator.clipboard.writeText(text),
  shareLink: ({ url }) => navigator.clipboard.writeText(url),
  openSystemSettings: async () => undefined,
  composeEmail: async (address) => void window.open(`mailto:${address}`),
  browser: {
    returnUrl: RETURN_URL,
    openPage: async (url) => void window.open(url, '_blank'),
    openSession: openPopupSession,
  },
  documents: {
    previewHtml: async (html) =>
      void window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' }))),
    shareHtmlAsPdf: async (html, fileName) => downloadBlob(new Blob([html]), `${fileName}.html`),
    shareFile: async ({ bytes, fileName, mimeType }) =>
      downloadBlob(new Blob([bytes], { type: mimeType }), fileName),
    clearCache: () => undefined,
  },
  files: {
    takePhoto: () => pickBrowserFiles('image/*', false),
    pickPhotos: ({ isMultiple }) => pickBrowserFiles('image/*', isMultiple),
    pickDocuments: () => pickBrowserFiles('image/*,application/pdf', true),
  },
  DatePicker: BrowserDatePicker,
};
