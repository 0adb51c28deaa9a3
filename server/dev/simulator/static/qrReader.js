/* global ZXingWASM */

const FRAME_INTERVAL_MS = 150;

// Without the override, the reader downloads its WebAssembly from a CDN.
ZXingWASM.prepareZXingModule({
  overrides: { locateFile: () => '/dev/terminal/packages/zxing-reader.wasm' },
});

/** Resolves to the text of the QR code in an image file or ImageData, or to null. */
export async function readImage(image) {
  const [barcode] = await ZXingWASM.readBarcodes(image, { formats: ['QRCode'] });
  return barcode?.text || null;
}

/** Shows the webcam in `video` until it sees a QR code. Resolves to null if `signal` aborts. */
export async function readWebcam(video, signal) {
  const stream = await openWebcam();
  try {
    video.srcObject = stream;
    video.hidden = false;
    await video.play();
    while (!signal.aborted) {
      const text = await readImage(captureFrame(video));
      if (text) {
        return text;
      }
      await new Promise((resolve) => setTimeout(resolve, FRAME_INTERVAL_MS));
    }
    return null;
  } finally {
    stream.getTracks().forEach((track) => track.stop());
    video.hidden = true;
  }
}

async function openWebcam() {
  try {
    return await navigator.mediaDevices.getUserMedia({ video: { width: { ideal: 1280 } } });
  } catch (cause) {
    throw new Error('The webcam isn’t available. Allow it on localhost, or paste the code.', {
      cause,
    });
  }
}

function captureFrame(video) {
  const { videoWidth, videoHeight } = video;
  const context = new OffscreenCanvas(videoWidth, videoHeight).getContext('2d');
  context.drawImage(video, 0, 0);
  return context.getImageData(0, 0, videoWidth, videoHeight);
}
