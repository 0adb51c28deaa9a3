import { deviceCamera } from '../../services/camera';

// A value under this localStorage key replaces the browser's permission, which is never `blocked`.
const PERMISSION_KEY = 'fantail.dev.cameraPermission';

const readPermission = () => JSON.parse(window.localStorage.getItem(PERMISSION_KEY));

/** expo-camera's browser decoder would otherwise download its WebAssembly from a CDN. */
async function prepareDecoder() {
  // require() would configure a second copy of the module that expo-camera imports.
  const { prepareZXingModule } = await import('barcode-detector/ponyfill');
  prepareZXingModule({
    overrides: { locateFile: () => require('zxing-wasm/reader/zxing_reader.wasm') },
  });
}

export function createBrowserCamera() {
  prepareDecoder();
  return {
    ...deviceCamera,
    getPermission: async () => readPermission() ?? deviceCamera.getPermission(),
    requestPermission: async () => readPermission() ?? deviceCamera.requestPermission(),
    openSettings: async () => window.localStorage.removeItem(PERMISSION_KEY),
  };
}
