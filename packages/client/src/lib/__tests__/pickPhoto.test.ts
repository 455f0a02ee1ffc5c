import { launchImageLibrary } from 'react-native-image-picker';

import { pickPhoto } from '../pickPhoto';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn()
}));

test('a photo comes as a form part with a type, even if the picker names none', async () => {
  const uri = 'file:///cache/IMG_1.jpg';
  launchImageLibrary.mockResolvedValue({ assets: [{ uri }] });
  expect(await pickPhoto(1024)).toMatchObject({ uri, type: 'image/jpeg' });
});

test('backing out gives no photo', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  expect(await pickPhoto(1024)).toBeNull();
});

test('a failure, which the picker reports without rejecting, rejects', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'others' });
  await expect(pickPhoto(1024)).rejects.toMatchObject({ code: 'others' });
});
