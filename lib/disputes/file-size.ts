import { i18n } from '@/lib/i18n';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < MEGABYTE
    ? i18n.t('disputes.evidence.kilobytes', { size: Math.ceil(sizeBytes / KILOBYTE) })
    : i18n.t('disputes.evidence.megabytes', { size: Number((sizeBytes / MEGABYTE).toFixed(1)) });
}
