import { screen } from '@testing-library/react-native';
import { collectRenderedNumbers } from '@test/support/collectRenderedNumbers';
import { buildPitchCorners, buildRecording, createSprintProfile } from '@test/support/recordings';
import { press } from '@test/support/renderApp';
import { renderGame } from '@test/support/renderGame';

/** The header and the game's card on Home: minutes, distance, top speed and sprints. */
const SUMMARY_NUMBERS = [40, 7.2, 21.6, 3];

const LOCKED_PARTS = [
  { name: 'Pitch', role: 'radio', freeNumbers: [] },
  // Effort out of 100, calories, and the distance in the thirds.
  { name: 'Stats', role: 'tab', freeNumbers: [60, 100, 478, 1.9, 3.4] },
  { name: 'Cardio', role: 'tab', freeNumbers: [150] },
  { name: 'Read', role: 'tab', freeNumbers: [] },
] as const;

test('each locked part of a game renders only free values, and hides its preview from screen readers', async () => {
  const recording = buildRecording({
    durationSec: 2700,
    pauses: [{ startT: 1_200_000, endT: 1_500_000 }],
    speedMps: createSprintProfile([60, 400, 2000]),
  });
  await renderGame(recording, { corners: buildPitchCorners(), profile: { freeSessionUsed: true } });
  await screen.findByLabelText(/^Satellite map/);

  for (const { name, role, freeNumbers } of LOCKED_PARTS) {
    await press(name, role);
    await screen.findByRole('button', { name: 'Upgrade' });
    expect([name, collectRenderedNumbers()]).toEqual([name, new Set([...SUMMARY_NUMBERS, ...freeNumbers])]);
    expect(screen.getByTestId('locked-preview', { includeHiddenElements: true })).not.toBeVisible();
  }
});
