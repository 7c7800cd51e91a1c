import { launchImageLibrary } from 'react-native-image-picker';
import { imagePicker } from '../imagePicker';

jest.mock('react-native-image-picker');

test.each([
  ['image/png', 'image/png'],
  ['image/jpeg', 'image/jpeg'],
  ['image/jpg', 'image/jpeg'],
])('an asset of type %s is returned as %s', async (type, expectedType) => {
  launchImageLibrary.mockResolvedValue({
    assets: [
      {
        uri: 'file:///screenshot',
        fileName: 'screenshot',
        fileSize: 2048,
        type,
      },
    ],
  });

  expect(await imagePicker.pickImage()).toEqual({
    uri: 'file:///screenshot',
    name: 'screenshot',
    size: 2048,
    type: expectedType,
  });
});

test('a cancelled picker returns null', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await imagePicker.pickImage()).toBeNull();
});

test('a failed picker rejects with the error code', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });

  await expect(imagePicker.pickImage()).rejects.toThrow(
    'errorCode: permission',
  );
});
