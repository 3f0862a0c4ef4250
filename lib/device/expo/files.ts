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
  const { uri } = await (await context.renderAsync()).saveAsync({ format, compress: JPEG_QUALITY });
  const baseName = image.name?.replace(/\.\w+$/, '') ?? 'Photo';
  return describeFile(uri, `${baseName}.${format}`, `image/${format}`);
}

function encodePickedImages(
  result: ImagePicker.ImagePickerResult,
  maximumWidth?: number,
): Promise<PickedFile[]> {
  const images = result.assets ?? [];
  return Promise.all(
    images.map((image) => encodeImage({ ...image, name: image.fileName }, maximumWidth)),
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
    return Promise.all(
      (assets ?? []).map(({ uri, name, mimeType = 'application/octet-stream' }) =>
        /^image\/hei[cf]$/.test(mimeType)
          ? encodeImage({ uri, name })
          : describeFile(uri, name, mimeType),
      ),
    );
  },
};
