import type { AppStateStatus } from 'react-native';
import { create } from 'zustand';

export const useLockStore = create(() => ({ isLocked: true, isAppActive: true }));

// Android resolves some calls just before their screen moves the app to the background.
const FLOW_START_GRACE_MS = 1_500;
const MAXIMUM_EXTERNAL_FLOW_MS = 5 * 60_000;

let externalFlowCount = 0;
let leftForFlowAtMs: number | null = null;

/** Runs a camera, picker, share or browser flow. A prompt return from it does not lock the app. */
export async function runExternalFlow<Result>(openFlow: () => Promise<Result>): Promise<Result> {
  externalFlowCount += 1;
  try {
    return await openFlow();
  } finally {
    setTimeout(() => (externalFlowCount -= 1), FLOW_START_GRACE_MS);
  }
}

/** `inactive` does not lock: iOS reports it during the Face ID prompt and in Control Center. */
export function updateLockForAppState(status: AppStateStatus): void {
  useLockStore.setState({ isAppActive: status === 'active' });
  if (status === 'background') {
    if (externalFlowCount > 0) leftForFlowAtMs = Date.now();
    else useLockStore.setState({ isLocked: true });
  }
  if (status === 'active' && leftForFlowAtMs !== null) {
    if (Date.now() - leftForFlowAtMs > MAXIMUM_EXTERNAL_FLOW_MS)
      useLockStore.setState({ isLocked: true });
    leftForFlowAtMs = null;
  }
}
