import { Directory, File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { runExternalFlow } from '@/lib/stores/lock';
import type { DeviceServices } from '../services';

// iOS ignores a document's `@page` margins and takes these, in points. Android uses `@page`.
const PAGE_MARGINS = { top: 48, right: 48, bottom: 48, left: 48 };

const sharedDirectory = new Directory(Paths.cache, 'shared-documents');

/** Returns a path in the shared directory at which no file exists. */
function prepareSharedFile(fileName: string): File {
  sharedDirectory.create({ idempotent: true });
  const file = new File(sharedDirectory, fileName);
  if (file.exists) file.delete();
  return file;
}

async function printToPdf(html: string, fileName: string): Promise<File> {
  const { uri } = await Print.printToFileAsync({ html, margins: PAGE_MARGINS });
  const file = prepareSharedFile(fileName);
  await new File(uri).move(file);
  return file;
}

/** iOS rejects `printAsync` when the owner closes the preview without printing. */
function ignoreIncompletePrint(error: unknown): void {
  const isIncomplete =
    error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
  if (!isIncomplete) throw error;
}

export const expoDocuments: DeviceServices['documents'] = {
  async previewHtml(html) {
    const { uri } = await printToPdf(html, 'preview.pdf');
    await runExternalFlow(() => Print.printAsync({ uri })).catch(ignoreIncompletePrint);
  },
  async shareHtmlAsPdf(html, fileName) {
    const { uri } = await printToPdf(html, fileName);
    await runExternalFlow(() => Sharing.shareAsync(uri, { mimeType: 'application/pdf' }));
  },
  async shareFile({ bytes, fileName, mimeType }) {
    const file = prepareSharedFile(fileName);
    file.create();
    file.write(new Uint8Array(bytes));
    await runExternalFlow(() => Sharing.shareAsync(file.uri, { mimeType }));
  },
  clearCache() {
    if (sharedDirectory.exists) sharedDirectory.delete();
  },
};
