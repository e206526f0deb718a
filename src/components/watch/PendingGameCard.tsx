import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FieldError } from '@/components/ui/FieldError';
import { IconCircle } from '@/components/ui/IconCircle';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { spacing } from '@/theme/tokens';

interface PendingGameCardProps {
  icon: LucideIcon;
  tone: 'accent' | 'negative';
  title: string;
  message: string;
  action: { label: string; onPress(): Promise<void> };
  onDelete(): Promise<void>;
}

/** A game from the watch that needs the player's decision. */
export function PendingGameCard({ icon, tone, title, message, action, onDelete }: PendingGameCardProps) {
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const mainAction = useAsyncAction(action.onPress);
  return (
    <Card>
      <View style={styles.heading}>
        <IconCircle icon={icon} size={40} color={tone} />
        <AppText role="heading" variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText variant="label" color="textSecondary">
        {message}
      </AppText>
      <FieldError message={mainAction.error ? "That didn't work. Try again." : null} />
      <View style={styles.actions}>
        <Button
          label={action.label}
          variant={tone === 'accent' ? 'primary' : 'secondary'}
          isLoading={mainAction.isPending}
          onPress={mainAction.runAction}
          style={styles.mainAction}
        />
        <Button
          label="Delete"
          variant="plain"
          isDisabled={mainAction.isPending}
          onPress={() => setIsConfirmingDelete(true)}
        />
      </View>
      {isConfirmingDelete && (
        <ConfirmSheet
          title="Delete this game?"
          message="It will be removed from this phone and from the watch. You can't undo this."
          confirmLabel="Delete game"
          isDestructive
          onConfirm={onDelete}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
  actions: { flexDirection: 'row', gap: spacing.sm },
  mainAction: { flex: 1 },
});
