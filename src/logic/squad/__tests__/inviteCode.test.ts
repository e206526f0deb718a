import { parseInviteCode } from '../inviteCode';

test.each(['K7M2PX', 'k7m2px', ' k7m 2px\n', 'K7M-2PX'])('%j is the code K7M2PX', (text) => {
  expect(parseInviteCode(text)).toBe('K7M2PX');
});

test.each(['', 'K7M2P', 'K7M2PXA', 'K7M2P0', 'K7M2PO', 'K7M2P1', 'K7M2PI', 'K7M2PL', undefined])(
  '%j is not a code',
  (text) => {
    expect(parseInviteCode(text)).toBeNull();
  },
);
