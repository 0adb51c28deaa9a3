import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { createDisplay } from '../../services/display';
import { deviceImageSharing } from '../../services/imageSharing';

jest.mock('expo-brightness');
jest.mock('expo-keep-awake');
jest.mock('expo-sharing');
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const SYSTEM_BRIGHTNESS = 0.3;

describe('display', () => {
  let brightness;
  let display;

  beforeEach(() => {
    jest.clearAllMocks();
    brightness = SYSTEM_BRIGHTNESS;
    display = createDisplay();
    Brightness.getBrightnessAsync.mockImplementation(async () => brightness);
    Brightness.setBrightnessAsync.mockImplementation(async (value) => (brightness = value));
    Brightness.restoreSystemBrightnessAsync.mockImplementation(async () => {
      if (Platform.OS === 'android') brightness = SYSTEM_BRIGHTNESS;
    });
  });

  it('goes to full brightness', async () => {
    await display.brighten();

    expect(brightness).toBe(1);
  });

  it('restores the original brightness after brightening twice', async () => {
    await display.brighten();
    await display.brighten();

    await display.restore();

    expect(brightness).toBe(SYSTEM_BRIGHTNESS);
  });

  it('restores the brightness when asked before brightening has finished', async () => {
    await Promise.all([display.brighten(), display.restore()]);

    expect(brightness).toBe(SYSTEM_BRIGHTNESS);
  });

  it('releases the wake lock that it took', async () => {
    await display.brighten();

    await display.restore();

    expect(deactivateKeepAwake).toHaveBeenCalledWith(activateKeepAwakeAsync.mock.calls[0][0]);
  });

  it('stays awake when the brightness cannot be read', async () => {
    Brightness.getBrightnessAsync.mockRejectedValue(new Error('Unavailable'));

    await display.brighten();

    expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  });
});

describe('image sharing', () => {
  it.each(['/cache/code.png', 'file:///cache/code.png'])(
    'shares %s as a file URL',
    async (path) => {
      captureRef.mockResolvedValue(path);

      await deviceImageSharing.shareView({ current: {} }, 'Fantail store code');

      expect(shareAsync).toHaveBeenLastCalledWith(
        'file:///cache/code.png',
        expect.objectContaining({ mimeType: 'image/png' }),
      );
    },
  );
});
