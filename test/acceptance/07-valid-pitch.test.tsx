import { screen } from '@testing-library/react-native';
import { parseRecording } from '@/logic/recording/parseRecording';
import { generateMatch } from '@dev/generator/generateMatch';
import { pressGameMenuItem, readServerDocuments } from '@test/support/mapperActions';
import { press } from '@test/support/renderApp';
import { renderGame } from '@test/support/renderGame';
import { waitUntil } from '@test/support/waitUntil';

test('saving a valid pitch shows zone distances that sum to within 1 % of the total', async () => {
  const { recording } = generateMatch({ seed: 7, halfDurationSec: 450, breakDurationSec: 0 });
  const { uid } = await renderGame(parseRecording(recording, 'watch'), {
    profile: { freeSessionUsed: true },
  });
  await press('Stats', 'tab');
  await screen.findByLabelText(/^Calories: /);
  expect(screen.queryByLabelText(/^Midfield: /)).toBeNull();

  await pressGameMenuItem('Map pitch');
  await press('Save');

  await screen.findByLabelText(/^Midfield: /);
  const { zoneDistanceM, distanceM } = await waitUntil(async () => {
    const [{ stats }] = await readServerDocuments(uid, 'sessions');
    expect(stats.zoneDistanceM).not.toBeNull();
    return stats;
  });
  const { def, mid, att } = zoneDistanceM;
  expect(Math.abs(def + mid + att - distanceM)).toBeLessThan(distanceM * 0.01);
  const readShownKm = (label: string) =>
    Number(screen.getByLabelText(new RegExp(`^${label}: `)).props['aria-label'].match(/[\d.]+/)[0]);
  for (const [label, zoneM] of Object.entries({ Defence: def, Midfield: mid, Attack: att })) {
    // A zone may be rounded either way, so that the three shown values sum to the shown total.
    expect(Math.abs(readShownKm(label) - zoneM / 1000)).toBeLessThan(0.1);
  }
  const shownSumKm = readShownKm('Defence') + readShownKm('Midfield') + readShownKm('Attack');
  expect(shownSumKm).toBeCloseTo(readShownKm('Distance'));
});
