import { useMutation } from '@tanstack/react-query';
import { httpClient } from '@/lib/api/client';
import { getErrorMessage } from '@/lib/api/errors';
import { useDeviceServices } from '@/lib/device/services';
import { showToast } from '@/lib/stores/toast';

const DOWNLOAD_TIMEOUT_MS = 120_000;

interface Download {
  path: string;
  params?: Record<string, string | undefined>;
  fileName: string;
  mimeType: string;
}

/** Downloads a file from the API and opens the share sheet. A failure shows as a toast. */
export function useShareDownload() {
  const { documents } = useDeviceServices();
  return useMutation({
    meta: { isReadOnly: true },
    async mutationFn({ path, params, fileName, mimeType }: Download) {
      const { data: bytes } = await httpClient.get<ArrayBuffer>(path, {
        params,
        responseType: 'arraybuffer',
        timeout: DOWNLOAD_TIMEOUT_MS,
      });
      await documents.shareFile({ bytes, fileName, mimeType });
    },
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });
}
