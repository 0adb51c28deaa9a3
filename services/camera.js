import { Camera, scanFromURLAsync } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Linking } from 'react-native';
import { toPermission } from './permissions';

/**
 * A ticket has a QR code. The other types are read so that the app can explain a wrong barcode.
 * In a photo, iOS reads only QR codes.
 */
export const BARCODE_TYPES = ['qr', 'datamatrix', 'pdf417', 'code128', 'ean13'];

export const deviceCamera = {
  getPermission: async () => toPermission(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => toPermission(await Camera.requestCameraPermissionsAsync()),
  openSettings: () => Linking.openSettings(),

  /**
   * Opens the system's photo picker, which needs no permission.
   *
   * @returns {Promise<string[] | null>} The data of each barcode, or null when cancelled.
   */
  async scanPhoto() {
    const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    if (canceled) return null;
    const barcodes = await scanFromURLAsync(assets[0].uri, BARCODE_TYPES);
    // iOS gives a QR code of binary content no `data`.
    return barcodes.map(({ data }) => data ?? '');
  },
};
