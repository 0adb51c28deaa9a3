import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';

// Enough to read an ID, and small enough to upload within the request timeout.
const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.7;
const PICKER_OPTIONS = { mediaTypes: ['images'] };

/** @typedef {{ uri: string, file: Blob }} Photo */

function deleteCachedFile(uri) {
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** Re-encoding converts HEIC and drops the metadata, which can hold the photo's location. */
async function convertToJpeg({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return jpeg.uri;
}

/** @returns {Promise<Photo | null>} Null when the player cancels. */
async function preparePhoto({ canceled, assets }) {
  if (canceled) return null;
  const [asset] = assets;
  try {
    const uri = await convertToJpeg(asset);
    return { uri, file: new File(uri) };
  } finally {
    // The picker returns a copy in the app's cache, never the library's original.
    deleteCachedFile(asset.uri);
  }
}

export const devicePhotoPicker = {
  requestCameraPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,
  takePhoto: async () => preparePhoto(await ImagePicker.launchCameraAsync(PICKER_OPTIONS)),
  choosePhoto: async () => preparePhoto(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS)),
  deletePhoto: ({ uri }) => deleteCachedFile(uri),
  openSettings: () => Linking.openSettings(),
};
