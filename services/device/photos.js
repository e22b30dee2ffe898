import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { JPEG_URI_PREFIX } from '../../utils/urls.js';
import { AppError } from '../errors.js';

const AVATAR_PIXELS = 256;

// Always re-encoded: the picker can return HEIC, with the place where it was taken in its tags.
async function toSquareJpeg(uri) {
  // Measured once decoded, since the picker's own figures can ignore the photo's rotation.
  const photo = await ImageManipulator.manipulate(uri).renderAsync();
  const side = Math.min(photo.width, photo.height);
  const square = await ImageManipulator.manipulate(uri)
    .crop({
      originX: Math.floor((photo.width - side) / 2),
      originY: Math.floor((photo.height - side) / 2),
      width: side,
      height: side,
    })
    .resize({ width: AVATAR_PIXELS, height: AVATAR_PIXELS })
    .renderAsync();
  const { base64 } = await square.saveAsync({
    format: SaveFormat.JPEG,
    compress: 0.8,
    base64: true,
  });
  return JPEG_URI_PREFIX + base64;
}

export const photos = {
  /** A square JPEG as a data URI, or null when the player picks nothing. */
  async pickAvatar() {
    try {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsEditing: true,
        aspect: [1, 1],
      });
      return assets ? await toSquareJpeg(assets[0].uri) : null;
    } catch (cause) {
      throw new AppError('picture-unusable', {}, cause);
    }
  },
};
