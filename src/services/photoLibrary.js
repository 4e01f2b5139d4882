import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { createUserFileDirectory } from './fileCache';

const JPEG_QUALITY = 0.85;

/** @type {import('./types').PhotoLibrary} */
export const photoLibrary = {
  async requestPermission() {
    const { granted, canAskAgain, accessPrivileges } = await requestMediaLibraryPermissionsAsync();
    if (granted) return accessPrivileges === 'limited' ? 'limited' : 'granted';
    return canAskAgain ? 'denied' : 'blocked';
  },

  async pickPhoto() {
    const { canceled, assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsEditing: true,
      aspect: [1, 1],
      // At the default quality of 1, the cropper's output can be larger than the original.
      quality: JPEG_QUALITY,
    });
    if (canceled) return null;
    const [{ uri, width, height }] = assets;
    const file = new File(uri);
    await file.move(createUserFileDirectory());
    return { uri: file.uri, width, height, byteCount: file.size };
  },

  async resizePhoto({ uri, width, height }, size) {
    // The iOS cropper returns a rectangle when the photo does not fill its frame.
    const side = Math.min(width, height);
    const image = await ImageManipulator.manipulate(uri)
      .crop({
        originX: Math.floor((width - side) / 2),
        originY: Math.floor((height - side) / 2),
        width: side,
        height: side,
      })
      .resize({ width: Math.min(side, size) })
      .renderAsync();
    const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    // React Native's FormData reads the file at `uri`, and Android requires `type`.
    return { uri: jpeg.uri, formPart: { uri: jpeg.uri, name: 'avatar.jpg', type: 'image/jpeg' } };
  },
};
