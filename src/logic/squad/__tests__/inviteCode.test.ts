import { INVITE_CODE_ALPHABET, parseInviteCode } from '../inviteCode';

test.each(['K7M2PX', 'k7m2px', ' k7m 2px\n', 'K7M-2PX'])('%j is the code K7M2PX', (text) => {
  expect(parseInviteCode(text)).toBe('K7M2PX');
});

test.each(['', 'K7M2P', 'K7M2PXA', 'K7M2P/', '<K7M2>', undefined])('%j is not a code', (text) => {
  expect(parseInviteCode(text)).toBeNull();
});

test('new codes hold no look-alike characters', () => {
  expect(INVITE_CODE_ALPHABET).not.toMatch(/[0O1ILBSZ]/);
});
