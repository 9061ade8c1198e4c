import {networkOf, shortLink} from './links';

test.each([
  ['https://www.facebook.com/moulin/?ref=1', 'facebook.com/moulin', 'Facebook'],
  ['https://m.facebook.com/moulin', 'm.facebook.com/moulin', 'Facebook'],
  ['https://notfacebook.com/', 'notfacebook.com', undefined],
  ['http://example.org/facebook.com', 'example.org/facebook.com', undefined],
  [`https://example.org/${'long/'.repeat(9)}`, 'example.org', undefined],
])('%s', (url, shown, network) => {
  expect(shortLink(url)).toBe(shown);
  expect(networkOf(url)).toBe(network);
});
