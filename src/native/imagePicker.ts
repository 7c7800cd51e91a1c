import { launchImageLibrary } from 'react-native-image-picker';
import type { ImagePicker } from '../services/adapters';

const MAXIMUM_DIMENSION_PIXELS = 2000;

export const imagePicker: ImagePicker = {
  async pickImage() {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: MAXIMUM_DIMENSION_PIXELS,
      maxHeight: MAXIMUM_DIMENSION_PIXELS,
      // iOS converts HEIC and WebP to JPEG only when `quality` is below 1.
      quality: 0.8,
      // Android only; it converts HEIC and HEIF to JPEG.
      restrictMimeTypes: [
        'image/png',
        'image/jpeg',
        'image/heic',
        'image/heif',
      ],
    });
    if (response.didCancel) {
      return null;
    }

    const { uri, fileName, type, fileSize } = response.assets?.[0] ?? {};
    if (!uri || !fileName || !type || fileSize === undefined) {
      throw new Error(
        `launchImageLibrary returned no image (errorCode: ${response.errorCode}).`,
      );
    }
    return {
      uri,
      name: fileName,
      // iOS reports "image/jpg", which is not a registered MIME type.
      type: type === 'image/jpg' ? 'image/jpeg' : type,
      size: fileSize,
    };
  },
};
