import fc from 'fast-check';
import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';

import {uploadSize} from './photoFormat';
import {pickPhotos} from './photos';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
// A 3000 by 4000 picture, whose saved copy is named after what was done to it.
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: {WEBP: 'webp'},
  ImageManipulator: {
    manipulate(uri, size = {width: 3000, height: 4000}) {
      return {
        resize: next => this.manipulate(uri, next),
        release() {},
        renderAsync: async () => ({
          ...size,
          release() {},
          saveAsync: async ({format}) => {
            if (uri === 'broken') {
              throw new Error('Could not decode');
            }
            return {uri: `${uri}-${size.width}x${size.height}.${format}`};
          },
        }),
      };
    },
  },
}));

afterEach(() => {
  Platform.OS = 'ios';
});

test('gallery photos come back as small WebP files, no more than asked for', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: ['a', 'b', 'c'].map(uri => ({uri})),
  });
  expect(await pickPhotos('gallery', 2)).toEqual({
    status: 'picked',
    photos: ['a', 'b'].map(name => ({
      uri: `${name}-1200x1600.webp`,
      name: 'photo.webp',
      type: 'image/webp',
    })),
  });
  expect(launchImageLibrary.mock.calls[0][0].selectionLimit).toBe(2);
});

test('a camera refused on iOS is not opened', async () => {
  request.mockResolvedValueOnce('blocked');
  expect(await pickPhotos('camera', 1)).toEqual({status: 'refused'});
  expect(launchCamera).not.toHaveBeenCalled();
});

test('Android opens the camera without asking for a permission', async () => {
  Platform.OS = 'android';
  launchCamera.mockResolvedValue({assets: [{uri: 'a'}]});
  expect((await pickPhotos('camera', 3)).photos).toHaveLength(1);
  expect(request).not.toHaveBeenCalled();
});

test.each([
  [{didCancel: true}, 'cancelled'],
  [{errorCode: 'permission'}, 'refused'],
  [{errorCode: 'camera_unavailable'}, 'failed'],
  [{assets: [{uri: 'broken'}]}, 'failed'],
])('the picker’s %j gives “%s”', async (response, status) => {
  launchCamera.mockResolvedValue(response);
  expect(await pickPhotos('camera', 1)).toEqual({status});
});

test('a photo keeps its shape, is never enlarged and fits in 1600 pixels', () => {
  const side = fc.integer({min: 1, max: 20_000});
  fc.assert(
    fc.property(side, side, (width, height) => {
      const size = uploadSize({width, height});
      const longest = Math.max(width, height);
      const scale = Math.max(size.width, size.height) / longest;
      expect(Math.max(size.width, size.height)).toBe(Math.min(1600, longest));
      expect(Math.abs(size.width - width * scale)).toBeLessThan(1);
      expect(Math.abs(size.height - height * scale)).toBeLessThan(1);
      expect(Math.min(size.width, size.height)).toBeGreaterThan(0);
    }),
  );
});
