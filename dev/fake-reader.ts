import type { Reader } from '@/lib/device/reader';

export const fakeReader: Reader = {};
