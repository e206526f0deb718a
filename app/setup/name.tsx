import { NameScreen } from '@/components/onboarding/NameScreen';
import { SignedInBoundary } from '@/components/root/SignedInBoundary';

export default function NameRoute() {
  return (
    <SignedInBoundary>
      <NameScreen />
    </SignedInBoundary>
  );
}
