/** Mounted once. `isEnabled` is true while an approved owner is signed in and the app is unlocked. */
export function usePushNotifications(_isEnabled: boolean): void {}
