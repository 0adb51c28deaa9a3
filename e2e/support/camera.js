import { writeStorage } from './device';
import { createTerminalClient } from './server';

// The key that dev/browser/camera.js reads.
const PERMISSION_KEY = 'fantail.dev.cameraPermission';

/** Runs in the page: gives `getUserMedia` a video stream of a canvas. */
function installCanvasCamera() {
  const canvas = Object.assign(document.createElement('canvas'), { width: 720, height: 1080 });
  const context = canvas.getContext('2d');
  const camera = { scene: null, streams: [] };

  function drawFrame() {
    context.reset();
    context.fillStyle = '#3b3531';
    context.fillRect(0, 0, canvas.width, canvas.height);
    if (!camera.scene) return;
    const { image, scale, rotationDegrees, blurPixels, offsetY } = camera.scene;
    const fit = Math.min(canvas.width / image.width, canvas.height / image.height) * scale;
    context.filter = blurPixels ? `blur(${blurPixels}px)` : 'none';
    context.translate(canvas.width / 2, canvas.height * (0.5 + offsetY));
    context.rotate((rotationDegrees * Math.PI) / 180);
    context.scale(fit, fit);
    context.drawImage(image, -image.width / 2, -image.height / 2);
  }

  window.canvasCamera = camera;
  navigator.mediaDevices.getUserMedia = async () => {
    camera.timer ??= setInterval(drawFrame, 150);
    const stream = canvas.captureStream();
    // expo-camera mirrors the preview of a track that does not say that it faces backwards.
    const [track] = stream.getVideoTracks();
    const settings = { ...track.getSettings(), facingMode: 'environment' };
    track.getSettings = () => settings;
    camera.streams.push(stream);
    return stream;
  };
}

/**
 * Replaces the camera hardware only: expo-camera's own view and decoder read the frames. Call it
 * before `page.goto`.
 */
export async function installCamera(page) {
  await page.context().grantPermissions(['camera']);
  await page.addInitScript(installCanvasCamera);
}

/**
 * Holds `image`, SVG text or a PNG buffer, in front of the camera until the next call or reload.
 * `scale` 1 fits the frame, and `offsetY` is a fraction of the frame's height.
 */
export function showToCamera(page, image, options = {}) {
  const type = typeof image === 'string' ? 'image/svg+xml' : 'image/png';
  const url = `data:${type};base64,${Buffer.from(image).toString('base64')}`;
  const placement = { scale: 0.9, rotationDegrees: 0, blurPixels: 0, offsetY: 0, ...options };
  return page.evaluate(
    async ([src, scene]) => {
      const element = Object.assign(new Image(), { src });
      await element.decode();
      window.canvasCamera.scene = { ...scene, image: element };
    },
    [url, placement],
  );
}

/** Shows the ticket that the terminal prints for `serial`. */
export async function showTicketToCamera(page, serial, options) {
  await showToCamera(page, await getReceipt(serial), options);
}

export function getReceipt(serial) {
  return createTerminalClient().get(`/terminal/tickets/${serial}/receipt`);
}

export function isCameraInUse(page) {
  return page.evaluate(() => window.canvasCamera.streams.some((stream) => stream.active));
}

/** @param {'undetermined' | 'denied' | 'blocked'} permission */
export function setCameraPermission(page, permission) {
  return writeStorage(page, PERMISSION_KEY, permission);
}
