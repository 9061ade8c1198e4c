import {File} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
// eslint-disable-next-line @react-native/no-deep-imports -- Jest's global FormData is Node's.
import PhoneFormData from 'react-native/Libraries/Network/FormData';

import {showToast} from '../../ui/showToast';
import {pickDataFile, saveFile} from './files';
import {appendFile} from './formPart';

const mockDisk = new Map();

jest.mock('../../ui/showToast');
jest.mock('expo-sharing', () => ({shareAsync: jest.fn()}));
jest.mock('expo-file-system', () => ({
  Paths: {cache: 'file:///cache'},
  File: class {
    static pickFileAsync = jest.fn();
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    create({overwrite} = {}) {
      if (mockDisk.has(this.uri) && !overwrite) {
        throw new Error('Exists');
      }
    }
    write(content) {
      mockDisk.set(this.uri, content);
    }
  },
}));

test('a picked file of unknown type becomes a part that the phone can upload', async () => {
  const result = {uri: 'content://files/9', name: 'shops.geojson', type: ''};
  File.pickFileAsync.mockResolvedValue({canceled: false, result});
  const form = new PhoneFormData();
  await appendFile(form, 'file', await pickDataFile());
  expect(form.getParts()).toMatchObject([
    {
      uri: result.uri,
      headers: {
        'content-type': 'application/octet-stream',
        'content-disposition': expect.stringContaining(
          'name="file"; filename="shops.geojson"',
        ),
      },
    },
  ]);
});

test('cancelling gives no file', async () => {
  File.pickFileAsync.mockResolvedValue({canceled: true, result: null});
  expect(await pickDataFile()).toBeNull();
});

const exported = {name: 'annuaire.csv', type: 'text/csv'};

test('a second export replaces the first and is shared', async () => {
  await saveFile({...exported, content: 'old'});
  await saveFile({...exported, content: 'new'});
  expect(mockDisk.get('file:///cache/annuaire.csv')).toBe('new');
  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/annuaire.csv', {
    mimeType: 'text/csv',
  });
});

test('a failed save is shown', async () => {
  shareAsync.mockRejectedValueOnce(new Error('Busy'));
  await saveFile({...exported, content: ''});
  expect(showToast.mock.calls[0][0]).toMatch(/could not be saved/);
});
