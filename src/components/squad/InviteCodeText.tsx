import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';

/** A screen reader spells the code out. */
export function InviteCodeText({ code }: { code: string }) {
  return (
    <AppText
      role="img"
      aria-label={`Invite code ${[...code].join(' ')}`}
      variant="figureLarge"
      color="accent"
      align="center"
      style={styles.code}
    >
      {code}
    </AppText>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 6 } });
