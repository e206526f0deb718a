import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { playCommitHaptic } from '@/components/ui/haptics';
import { useServices } from '@/hooks/useApp';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToast } from '@/hooks/useToast';
import type { Squad } from '@/logic/squad/squad';
import { lightColors, radius, spacing } from '@/theme/tokens';
import { InviteCodeText } from './InviteCodeText';
import { createInviteText } from './squadMessages';

export function InviteSheet({ squad, onClose }: { squad: Squad; onClose(): void }) {
  const { shareSheet } = useServices();
  const showToast = useToast();
  const share = useAsyncAction(() => shareSheet.shareText(createInviteText(squad)));

  async function copyCode(): Promise<void> {
    const isCopied = await setStringAsync(squad.inviteCode).catch(() => false);
    if (!isCopied) return showToast("Couldn't copy the code.", 'error');
    playCommitHaptic();
    showToast('Code copied');
  }

  return (
    <BottomSheet title={`Invite to ${squad.name}`} onClose={onClose}>
      <View accessible role="img" aria-label="QR code of the invite link" style={styles.qrCode}>
        <QRCode
          value={squad.inviteUrl}
          size={152}
          color={lightColors.textPrimary}
          backgroundColor={lightColors.surface}
        />
      </View>
      <InviteCodeText code={squad.inviteCode} />
      <AppText variant="label" color="textSecondary" align="center">
        Anyone with this code can join, so share it only with people you play with.
      </AppText>
      <FieldError message={share.error ? "Couldn't share the invite. Try again." : null} />
      <Button label="Share invite link" icon={Share} onPress={share.runAction} />
      <Button label="Copy code" icon={Copy} variant="secondary" onPress={copyCode} />
    </BottomSheet>
  );
}

// Scanners need dark modules on a light background with a quiet zone, in both themes.
const styles = StyleSheet.create({
  qrCode: {
    alignSelf: 'center',
    padding: spacing.md,
    borderRadius: radius.picture,
    backgroundColor: lightColors.surface,
  },
});
