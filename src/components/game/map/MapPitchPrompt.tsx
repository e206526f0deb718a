import { router } from 'expo-router';
import Scan from 'lucide-react-native/icons/scan';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useUnits } from '@/hooks/useAccount';
import { formatLength, joinMeasurement } from '@/logic/format/measurement';
import { PITCH_LENGTH_RANGE_M } from '@/logic/pitch/pitchCorners';

export function MapPitchPrompt({ sessionId }: { sessionId: string }) {
  const minLength = joinMeasurement(formatLength(PITCH_LENGTH_RANGE_M.min, useUnits()));
  return (
    <Card title="Your pitch">
      <AppText variant="label" color="textSecondary">
        {`Mark the corners once to see pitch lines and distance by zone. A cage under ${minLength} long stays as plain turf.`}
      </AppText>
      <Button
        label="Map pitch"
        icon={Scan}
        variant="secondary"
        onPress={() => router.push(`/game/${sessionId}/pitch`)}
      />
    </Card>
  );
}
