import {fullAddress, shortAddress} from './address';

const town = {name: 'Pont-des-Saules', postcode: '72990'};

test.each([
  '4 rue Haute, Pont-des-Saules',
  '4 rue Haute, PONT DES SAULES',
  '4 rue Haute 72990 Pont-des-Saules',
  '4 rue Haute, 72990 Pont-des-Saules',
])('"%s" already names its town', address => {
  expect(shortAddress(address, town)).toBe('4 rue Haute');
  expect(fullAddress(address, town)).toBe(address);
});

test.each(['Le Bourg, rue Haute', 'Route de Pont-des-Saules'])(
  '"%s" does not',
  address => {
    expect(shortAddress(address, town)).toBe(address);
    expect(fullAddress(address, town)).toBe(
      `${address}, 72990 Pont-des-Saules`,
    );
  },
);

test('no address stays none', () => {
  expect(fullAddress('', town)).toBe('');
});
