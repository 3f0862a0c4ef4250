import * as DocumentPicker from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { runExternalFlow } from '@/lib/stores/lock';
import type { DeviceServices, PickedFile } from '../services';

const JPEG_QUALITY = 0.85;
const DEFAULT_MAXIMUM_WIDTH = 3000;

function describeFile(uri: string, name: string, mimeType: string): PickedFile {
  // React Native's FormData streams a file from this descriptor, which its types do not declare.
  const formPart = { uri, name, type: mimeType } as unknown as Blob;
  return { uri, name, mimeType, sizeBytes: new File(uri).size, formPart };
}

/** Re-encodes an image, which converts HEIC and drops its location metadata. PNG stays PNG. */
async function encodeImage(
  image: { uri: string; name?: string | null; mimeType?: string; width?: number },
  maximumWidth = DEFAULT_MAXIMUM_WIDTH,
): Promise<PickedFile> {
  const context = ImageManipulator.manipulate(image.uri);
  if ((image.width ?? 0) > maximumWidth) context.resize({ width: maximumWidth });
  const format = image.mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const bitmap = await context.renderAsync();
  const { uri } = await bitmap.saveAsync({ format, compress: JPEG_QUALITY });
  context.release();
  bitmap.release();
  const baseName = image.name?.replace(/\.\w+$/, '') ?? 'Photo';
  return describeFile(uri, `${baseName}.${format}`, `image/${format}`);
}

/** A decoded 48-megapixel photo takes 190 MB, so converting several at once can end the app. */
async function convertInSequence<Asset>(
  assets: Asset[] | null,
  convertAsset: (asset: Asset) => PickedFile | Promise<PickedFile>,
): Promise<PickedFile[]> {
  const files: PickedFile[] = [];
  for (const asset of assets ?? []) files.push(await convertAsset(asset));
  return files;
}

function encodePickedImages(
  result: ImagePicker.ImagePickerResult,
  maximumWidth?: number,
): Promise<PickedFile[]> {
  return convertInSequence(result.assets, (image) =>
    encodeImage({ ...image, name: image.fileName }, maximumWidth),
  );
}

export const expoFiles: DeviceServices['files'] = {
  async takePhoto() {
    const { granted } = await runExternalFlow(ImagePicker.requestCameraPermissionsAsync);
    if (!granted) return 'denied';
    return encodePickedImages(await runExternalFlow(() => ImagePicker.launchCameraAsync()));
  },
  async pickPhotos({ isMultiple, maximumWidth }) {
    const result = await runExternalFlow(() =>
      ImagePicker.launchImageLibraryAsync({ allowsMultipleSelection: isMultiple }),
    );
    return encodePickedImages(result, maximumWidth);
  },
  async pickDocuments() {
    const { assets } = await runExternalFlow(() =>
      DocumentPicker.getDocumentAsync({ type: ['image/*', 'application/pdf'], multiple: true }),
    );
    return convertInSequence(assets, ({ uri, name, mimeType = 'application/octet-stream' }) =>
      /^image\/hei[cf]$/.test(mimeType)
        ? encodeImage({ uri, name })
        : describeFile(uri, name, mimeType),
    );
  },
};
