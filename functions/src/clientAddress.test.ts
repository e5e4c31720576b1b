import { getCloudRunClientAddress } from './clientAddress';

function getAddress(header: string) {
  return getCloudRunClientAddress({ headers: { 'x-forwarded-for': header } });
}

test('ignores the entries that the client supplied', () => {
  expect(getAddress('192.0.2.1, 192.0.2.2,203.0.113.7')).toBe('203.0.113.7');
});

test.each([
  ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2::/64'],
  ['2001:db8::5:6', '2001:db8:0:0::/64'],
  ['2001:db8::2:3:4:5:6', '2001:db8:0:2::/64'],
])('reduces %s to its network', (address, expectedNetwork) => {
  expect(getAddress(address)).toBe(expectedNetwork);
});

test('keeps an IPv4-mapped address whole', () => {
  expect(getAddress('::ffff:203.0.113.7')).toBe('::ffff:203.0.113.7');
});

test('throws without the header', () => {
  expect(() => getCloudRunClientAddress({ headers: {} })).toThrow('X-Forwarded-For');
});
