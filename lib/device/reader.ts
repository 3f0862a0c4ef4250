export interface ReaderDevice {
  id: string;
  name: string;
  batteryPercent: number;
}

/** The reader encrypts the card and hands the app only the processor's token. */
export type CardReadResult =
  | { status: 'read'; token: string; entryMode: 'chip' | 'swipe' }
  | { status: 'unreadable' | 'cancelled' | 'disconnected' };

/** A card reader's SDK. One device is connected at a time, and stays connected between charges. */
export interface Reader {
  discoverDevices(): Promise<ReaderDevice[]>;
  /** Rejects when pairing fails. */
  connect(device: ReaderDevice): Promise<void>;
  disconnect(): Promise<void>;
  getConnectedDevice(): ReaderDevice | null;
  /** Waits for a card. Aborting `signal`, or cancelling on the device, resolves to `cancelled`. */
  collectCard(request: { amountCents: number; signal: AbortSignal }): Promise<CardReadResult>;
}
