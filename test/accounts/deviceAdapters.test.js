import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync } from 'expo-image-picker';
import { deviceDatePicker } from '../../services/datePicker';
import { devicePhotoPicker } from '../../services/photoPicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));
jest.mock('expo-image-picker', () => ({ launchCameraAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn(function createFile(uri) {
    Object.assign(this, { uri, exists: true, delete: jest.fn() });
  }),
}));

it('round-trips a date through the native picker in the time zone of the device', () => {
  const { Picker } = deviceDatePicker;
  const onChange = jest.fn();
  render(
    <Picker
      value="1969-12-31"
      minimumDate="1900-01-01"
      maximumDate="2027-01-11"
      onChange={onChange}
    />,
  );
  const [{ value, onValueChange }] = DateTimePicker.mock.lastCall;

  onValueChange({}, value);

  expect(onChange).toHaveBeenCalledWith('1969-12-31');
});

describe('the photo picker', () => {
  function stubCamera(size) {
    const context = {
      resize: jest.fn(),
      renderAsync: async () => ({ saveAsync: async () => ({ uri: 'file:///cache/small.jpg' }) }),
    };
    ImageManipulator.manipulate.mockReturnValue(context);
    launchCameraAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: 'file:///cache/large.heic', ...size }],
    });
    return context;
  }

  it.each([
    [{ width: 4000, height: 3000 }, [[{ width: 1600 }]]],
    [{ width: 3000, height: 4000 }, [[{ height: 1600 }]]],
    [{ width: 1200, height: 800 }, []],
  ])('limits the longer edge of %j', async (size, expectedCalls) => {
    const context = stubCamera(size);

    await devicePhotoPicker.takePhoto();

    expect(context.resize.mock.calls).toEqual(expectedCalls);
  });

  it('deletes the full-size photo and keeps the converted one', async () => {
    stubCamera({ width: 4000, height: 3000 });

    const photo = await devicePhotoPicker.takePhoto();

    const original = File.mock.instances.findLast(({ uri }) => uri.endsWith('large.heic'));
    expect(original.delete).toHaveBeenCalled();
    expect(photo.file.delete).not.toHaveBeenCalled();
  });

  it('gives no photo when the player cancels', async () => {
    launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await devicePhotoPicker.takePhoto()).toBeNull();
  });
});
