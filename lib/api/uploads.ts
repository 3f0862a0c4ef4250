import type { PickedFile } from '@/lib/device/services';
import { httpClient } from './client';

const UPLOAD_TIMEOUT_MS = 10 * 60_000;

/** Uploads the multipart field `file`. `onProgress` receives a fraction from 0 to 1. */
export async function uploadFile<Result>(upload: {
  method: 'post' | 'put';
  path: string;
  file: PickedFile;
  onProgress?: (fraction: number) => void;
}): Promise<Result> {
  const formData = new FormData();
  formData.append('file', upload.file.formPart);
  const { data } = await httpClient.request<Result>({
    method: upload.method,
    url: upload.path,
    data: formData,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => upload.onProgress?.(progress),
  });
  return data;
}
