import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { httpClient } from '@/lib/api/client';
import { useDeviceServices } from '@/lib/device/services';
import { useConnectionStore } from '@/lib/stores/connection';
import { updateLockForAppState } from '@/lib/stores/lock';
import { restoreSession } from '@/lib/stores/session';

const SERVER_PROBE_INTERVAL_MS = 3_000;

/** Restores the session, and keeps the lock, query focus and offline state in step with the phone. */
export function useAppLifecycle(): void {
  const services = useDeviceServices();
  const shouldProbeServer = useConnectionStore(
    ({ hasNetwork, isServerReachable }) => hasNetwork && !isServerReachable,
  );

  useEffect(() => {
    void restoreSession(services);
    void services.hideInAppSwitcher();
    return services.subscribeToNetwork((hasNetwork) => useConnectionStore.setState({ hasNetwork }));
  }, [services]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      updateLockForAppState(status);
      focusManager.setFocused(status === 'active');
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!shouldProbeServer) return;
    // The response interceptor records the outcome.
    const timer = setInterval(
      () => void httpClient.get('/health').catch(() => undefined),
      SERVER_PROBE_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [shouldProbeServer]);
}
