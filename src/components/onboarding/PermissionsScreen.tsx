import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconCircle } from '@/components/ui/IconCircle';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { usePreferencesStore, useServices } from '@/hooks/useApp';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { spacing } from '@/theme/tokens';
import { OnboardingStep } from './OnboardingStep';
import { PERMISSION_TEXTS } from './permissionTexts';

function PermissionStep({ stepIndex, onDone }: { stepIndex: number; onDone(): void }) {
  const { kind, icon, title, accentTitle, reason, consequence } = PERMISSION_TEXTS[stepIndex];
  const { permissions } = useServices();
  const [isRefused, setIsRefused] = useState(false);
  const request = useAsyncAction(async () => {
    if ((await permissions.requestPermission(kind)) === 'granted') onDone();
    else setIsRefused(true);
  });
  const isMissing = isRefused || Boolean(request.error);

  return (
    <OnboardingStep
      title={title}
      accentTitle={accentTitle}
      message={reason}
      illustration={
        <View style={styles.illustration}>
          <SectionLabel>{`Step ${stepIndex + 1} of ${PERMISSION_TEXTS.length}`}</SectionLabel>
          <IconCircle icon={icon} size={88} />
        </View>
      }
      footer={
        isMissing ? (
          <Button label="Carry on without it" onPress={onDone} />
        ) : (
          <>
            <Button label="Continue" isLoading={request.isPending} onPress={request.run} />
            <Button label="Not now" variant="plain" onPress={() => setIsRefused(true)} />
          </>
        )
      }
    >
      {isMissing && <Banner icon={Info} message={`${consequence} You can change this in Settings.`} />}
    </OnboardingStep>
  );
}

export function PermissionsScreen() {
  const [stepIndex, setStepIndex] = useState(0);
  const complete = useAsyncAction(usePreferencesStore((state) => state.completePermissionSetup));
  const isLastStep = stepIndex === PERMISSION_TEXTS.length - 1;
  return (
    <PermissionStep
      key={stepIndex}
      stepIndex={stepIndex}
      onDone={isLastStep ? complete.run : () => setStepIndex(stepIndex + 1)}
    />
  );
}

const styles = StyleSheet.create({ illustration: { gap: spacing.xl } });
