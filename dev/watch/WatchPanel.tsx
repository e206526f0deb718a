import { strFromU8 } from 'fflate';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { Pill } from '@/components/ui/Pill';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { Recording } from '@/logic/recording/recording';
import { getRecordingRange } from '@/logic/recording/timeRanges';
import { spacing } from '@/theme/tokens';
import { createBrowserFilePicker } from '@dev/fakes/createBrowserFilePicker';
import { generateMatch } from '@dev/generator/generateMatch';
import { shiftRecording, startPlayback } from './matchPlayback';
import type { SimulatedWatch } from './SimulatedWatch';
import { useMatchPlayback } from './useMatchPlayback';
import { WatchFace } from './WatchFace';

function generateRandomMatch(hasGps: boolean): Recording {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return generateMatch({ seed: Math.floor(Math.random() * 2 ** 31), timeZone, hasGps }).recording;
}

/** A JSON object with an id is stamped like the watch's own recording; any other text arrives as a damaged file. */
function sendFileText(watch: SimulatedWatch, text: string): Promise<void> {
  try {
    const recording = JSON.parse(text);
    return typeof recording.id === 'string' ? watch.sendRecording(recording) : watch.sendFile(text);
  } catch {
    return watch.sendFile(text);
  }
}

export function WatchPanel({ watch }: { watch: SimulatedWatch }) {
  const { isReachable, context, queuedFileNames } = useStore(watch.store);
  const [isLocationDenied, setIsLocationDenied] = useState(false);
  const send = useAsyncAction((sendGames: () => Promise<void>) => sendGames());
  const [playback, setPlayback] = useMatchPlayback((recording) =>
    send.runAction(() => watch.sendRecording(recording)),
  );

  function sendGeneratedGame(): Promise<void> {
    const match = generateRandomMatch(!isLocationDenied);
    return watch.sendRecording(shiftRecording(match, getRecordingRange(match).endT, Date.now()));
  }

  async function sendPickedFiles(): Promise<void> {
    for (const file of await createBrowserFilePicker().pickFiles()) {
      await send.runAction(async () => sendFileText(watch, strFromU8(await file.readBytes())));
    }
  }

  return (
    <Card title="Watch">
      <WatchFace
        playback={playback}
        units={context.units}
        isLocationDenied={isLocationDenied}
        waitingCount={isReachable ? 0 : queuedFileNames.length}
        onStart={() => setPlayback(startPlayback(generateRandomMatch(!isLocationDenied)))}
        onChange={setPlayback}
      />
      <View style={styles.switches}>
        <Pill
          label="Phone reachable"
          isSelected={isReachable}
          onPress={() => watch.setReachable(!isReachable)}
        />
        <Pill
          label="Location denied"
          isSelected={isLocationDenied}
          onPress={() => setIsLocationDenied(!isLocationDenied)}
        />
      </View>
      <Button
        label="Send a generated game"
        variant="secondary"
        onPress={() => send.runAction(sendGeneratedGame)}
      />
      <Button label="Send a recording file" variant="secondary" onPress={sendPickedFiles} />
      <FieldError message={send.error ? `Sending failed: ${String(send.error)}` : null} />
    </Card>
  );
}

const styles = StyleSheet.create({
  switches: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
