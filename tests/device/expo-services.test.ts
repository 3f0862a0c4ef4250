import * as LocalAuthentication from 'expo-local-authentication';
import * as Notifications from 'expo-notifications';
import * as Print from 'expo-print';
import { Platform } from 'react-native';
import { formatCalendarDate } from '@/lib/dates';
import { expoNotifications } from '@/lib/device/expo/notifications';
import { expoServices } from '@/lib/device/expo/services';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-linking', () => ({ createURL: (path) => `paidwick://${path}` }));
jest.mock('expo-local-authentication', () => ({
  getEnrolledLevelAsync: jest.fn(),
  SecurityLevel: { NONE: 0, SECRET: 1 },
}));
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///print.pdf' })),
  printAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: jest.fn(() => ({ create: jest.fn() })),
  File: jest.fn(() => ({ uri: 'file:///preview.pdf', move: jest.fn() })),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

jest.useFakeTimers();

test('accepts a phone that has a passcode and no biometrics', async () => {
  LocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(
    LocalAuthentication.SecurityLevel.SECRET,
  );

  expect(await expoServices.unlock.hasPasscode()).toBe(true);
});

test('creates the channel before the permission prompt on Android only', async () => {
  const calls = [];
  Notifications.setNotificationChannelAsync.mockImplementation(async () => calls.push('channel'));
  Notifications.requestPermissionsAsync.mockImplementation(async () => calls.push('prompt'));

  await expoNotifications.requestPermission();

  expect(calls).toEqual(Platform.OS === 'android' ? ['channel', 'prompt'] : ['prompt']);
});

test('reports the tap that launched the app once, when its event also arrives', () => {
  const response = {
    notification: { request: { identifier: 'push-1', content: { data: { id: '1' } } } },
  };
  Notifications.getLastNotificationResponse.mockReturnValue(response);
  Notifications.addNotificationResponseReceivedListener.mockImplementation((report) =>
    report(response),
  );
  const listener = jest.fn();

  expoNotifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[{ id: '1' }]]);
});

test("reads an APNs push's data from the top level of its payload", () => {
  const trigger = { type: 'push', payload: { targetType: 'invoice' } };
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { identifier: 'push-2', content: { data: null }, trigger } },
  });
  Notifications.addNotificationResponseReceivedListener.mockReset();
  const listener = jest.fn();

  expoNotifications.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith({ targetType: 'invoice' });
});

test('passes page margins to expo-print as an option', async () => {
  Print.printAsync.mockResolvedValue();

  await expoServices.documents.previewHtml('<p>Invoice</p>');

  expect(Print.printToFileAsync).toHaveBeenCalledWith({
    html: '<p>Invoice</p>',
    margins: { top: 48, right: 48, bottom: 48, left: 48 },
  });
});

test('does not treat closing the print preview as an error', async () => {
  Print.printAsync.mockRejectedValue(
    Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' }),
  );

  await expect(expoServices.documents.previewHtml('<p>Invoice</p>')).resolves.toBeUndefined();
});

test('reads a date picked at 20:30 in Chicago as that calendar date', () => {
  expect(formatCalendarDate(new Date('2027-06-10T20:30:00-05:00'))).toBe('2027-06-10');
});
