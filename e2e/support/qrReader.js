import { readFileSync } from 'node:fs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// Without the binary, the reader downloads its WebAssembly from a CDN.
const wasmBinary = readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
prepareZXingModule({ overrides: { wasmBinary } });

/** Returns the text of the QR code in a PNG. ZXing shares no code with the app's or the server's encoder. */
export async function readQrCode(png) {
  const [barcode] = await readBarcodes(png, { formats: ['QRCode'] });
  return barcode?.text;
}
