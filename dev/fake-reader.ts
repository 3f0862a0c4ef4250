import { randomUUID } from 'expo-crypto';
import type { CardReadResult, Reader, ReaderDevice } from '@/lib/device/reader';

const DISCOVERY_DELAY_MS = 900;
const PAIRING_DELAY_MS = 700;
const CARD_DELAY_MS = 2_500;

/** Each device always has one outcome, which its name states. */
const DEVICES: ReaderDevice[] = [
  { id: 'chip', name: 'Test reader: chip card', batteryPercent: 86 },
  { id: 'swipe', name: 'Test reader: swiped card', batteryPercent: 64 },
  { id: 'decline', name: 'Test reader: declined card', batteryPercent: 52 },
  { id: 'disconnect', name: 'Test reader: disconnects', batteryPercent: 4 },
];

function waitFor(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** The server's fake processor reads the outcome from the token. */
function readTestCard(device: ReaderDevice): CardReadResult {
  const outcome = device.id === 'decline' ? 'declined' : 'approved';
  const entryMode = device.id === 'swipe' ? 'swipe' : 'chip';
  return { status: 'read', token: `reader_${outcome}_${randomUUID()}`, entryMode };
}

export function createFakeReader(): Reader {
  let connectedDevice: ReaderDevice | null = null;
  return {
    async discoverDevices() {
      await waitFor(DISCOVERY_DELAY_MS);
      return DEVICES;
    },
    async connect(device) {
      await waitFor(PAIRING_DELAY_MS);
      connectedDevice = device;
    },
    async disconnect() {
      connectedDevice = null;
    },
    getConnectedDevice: () => connectedDevice,
    async collectCard({ signal }) {
      await waitFor(CARD_DELAY_MS);
      if (signal.aborted) return { status: 'cancelled' };
      if (connectedDevice?.id === 'disconnect') connectedDevice = null;
      return connectedDevice ? readTestCard(connectedDevice) : { status: 'disconnected' };
    },
  };
}

export const fakeReader = createFakeReader();
