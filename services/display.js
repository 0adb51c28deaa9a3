import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

const KEEP_AWAKE_TAG = 'fantail.display';
const MAX_BRIGHTNESS = 1;

/** Returns the adapter that makes the display easy for a scanner to read. It never rejects. */
export function createDisplay() {
  let previousBrightness = null;
  let lastOperation = Promise.resolve();

  // Run in order, or a quick exit would restore the brightness before it had been raised. A failed
  // step is ignored: the code still scans at normal brightness.
  function enqueueSteps(...steps) {
    lastOperation = lastOperation.then(() => Promise.allSettled(steps.map((step) => step())));
    return lastOperation;
  }

  async function raiseBrightness() {
    previousBrightness ??= await Brightness.getBrightnessAsync();
    await Brightness.setBrightnessAsync(MAX_BRIGHTNESS);
  }

  async function restoreBrightness() {
    if (previousBrightness === null) return;
    // On Android, setting a value would keep overriding the system's automatic brightness.
    if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
    else await Brightness.setBrightnessAsync(previousBrightness);
    previousBrightness = null;
  }

  return {
    brighten: () => enqueueSteps(raiseBrightness, () => activateKeepAwakeAsync(KEEP_AWAKE_TAG)),
    restore: () => enqueueSteps(restoreBrightness, () => deactivateKeepAwake(KEEP_AWAKE_TAG)),
  };
}
