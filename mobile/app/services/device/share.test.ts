import {setStringAsync} from 'expo-clipboard';
import {Platform, Share} from 'react-native';

import {showToast} from '../../ui/showToast';
import {copyText} from './clipboard';
import {shareLink} from './share';

jest.mock('../../ui/showToast');
jest.mock('expo-clipboard', () => ({setStringAsync: jest.fn()}));

const share = jest
  .spyOn(Share, 'share')
  .mockResolvedValue({action: 'sharedAction'});
const title = 'Chatte perdue';
const url = 'https://village.example.org/valmoulin/lostfound/1';

test.each([
  ['ios', {message: title, url}],
  ['android', {title, message: `${title}\n${url}`}],
])('%s shares the link once', async (system, content) => {
  Platform.OS = system;
  await shareLink({title, url});
  expect(share).toHaveBeenCalledWith(content);
});

test('the link is copied when the share sheet fails', async () => {
  share.mockRejectedValueOnce(new Error('No sheet'));
  await shareLink({title, url});
  expect(setStringAsync).toHaveBeenCalledWith(url);
  expect(showToast).toHaveBeenCalledWith('Link copied', {tone: 'success'});
});

test('a failed copy is not announced as done', async () => {
  setStringAsync.mockRejectedValueOnce(new Error('Denied'));
  await copyText('3 place de l’Église');
  expect(showToast.mock.calls).toEqual([['Copying failed.', {tone: 'danger'}]]);
});
