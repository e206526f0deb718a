import { parseClientAddress } from '../clientAddress';

test.each([
  ['203.0.113.7', '203.0.113.7'],
  ['198.51.100.1, 198.51.100.2,203.0.113.7', '203.0.113.7'],
  ['2001:db8:0:1:aaaa:bbbb:cccc:dddd', '2001:db8:0:1'],
  ['2001:0DB8::1:0:0:0:7', '2001:db8:0:1'],
  ['2001:db8::', '2001:db8:0:0'],
  ['::ffff:203.0.113.7', '::ffff:203.0.113.7'],
  ['', undefined],
  [undefined, undefined],
])('parseClientAddress(%j) is %j', (forwardedFor, expected) => {
  expect(parseClientAddress(forwardedFor)).toBe(expected);
});
