import { router } from 'expo-router';
import Scan from 'lucide-react-native/icons/scan';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useUnits } from '@/hooks/useAccount';
import { formatLength, joinMeasurement } from '@/logic/format/measurement';
import { PITCH_LENGTH_RANGE_M } from '@/logic/pitch/pitchCorners';
import type { GameTabProps } from '../gameTab';

export function MapPitchPrompt({ session, analysisState }: GameTabProps) {
  const minLength = joinMeasurement(formatLength(PITCH_LENGTH_RANGE_M.min, useUnits()));
  const isSmallArea =
    analysisState.status === 'ready' && analysisState.analysis.frame.width < PITCH_LENGTH_RANGE_M.min;
  return (
    <Card>
      <AppText variant="label" color="textSecondary">
        {isSmallArea
          ? `Played in a cage? Under ${minLength} long, it stays as plain turf. On a bigger pitch, mark its corners to see the lines.`
          : 'Mark the four corners once to see pitch lines and your distance by zone, for every game here.'}
      </AppText>
      <Button
        label="Map pitch"
        icon={Scan}
        variant="secondary"
        onPress={() => router.push(`/game/${session.id}/pitch`)}
      />
    </Card>
  );
}
