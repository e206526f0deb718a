import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { usePreferencesStore, useServices } from '@/hooks/useApp';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { OnboardingStep } from './OnboardingStep';
import { PermissionIllustration } from './PermissionIllustration';
import { PERMISSION_TEXTS } from './permissionTexts';
import { StepProgress } from './StepProgress';

/** It has no skip button: App Review requires an explanation to lead to the system prompt (guideline 5.1.1). */
function PermissionStep({ stepIndex, onDone }: { stepIndex: number; onDone(): void }) {
  const { kind, title, accentTitle, reason, consequence } = PERMISSION_TEXTS[stepIndex];
  const { permissions } = useServices();
  const [isDenied, setIsDenied] = useState(false);
  const request = useAsyncAction(async () => {
    if ((await permissions.requestPermission(kind)) === 'granted') onDone();
    else setIsDenied(true);
  });
  const hasRequestFailed = isDenied || Boolean(request.error);

  return (
    <OnboardingStep
      header={<StepProgress stepIndex={stepIndex} stepCount={PERMISSION_TEXTS.length} />}
      title={title}
      accentTitle={accentTitle}
      message={reason}
      footer={
        hasRequestFailed ? (
          <Button label="Carry on without it" onPress={onDone} />
        ) : (
          <Button label="Continue" isLoading={request.isPending} onPress={request.runAction} />
        )
      }
    >
      {hasRequestFailed ? (
        <Banner icon={Info} message={`${consequence} You can change this in Settings.`} />
      ) : (
        <PermissionIllustration kind={kind} />
      )}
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
      onDone={isLastStep ? complete.runAction : () => setStepIndex(stepIndex + 1)}
    />
  );
}
