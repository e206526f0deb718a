import { screen } from '@testing-library/react-native';
import {
  dragCornerTo,
  getCornerPoint,
  pressGameMenuItem,
  readServerDocuments,
} from '@test/support/mapperActions';
import { buildRecording } from '@test/support/recordings';
import { press } from '@test/support/renderApp';
import { renderGame } from '@test/support/renderGame';

async function measurePointsPerMeter(): Promise<number> {
  const before = await getCornerPoint(1);
  await press('Move corner 1 east');
  return (await getCornerPoint(1)).x - before.x;
}

test('corners 10 m apart show an error, and nothing is saved', async () => {
  const { uid, phone } = await renderGame(buildRecording());
  await pressGameMenuItem('Map pitch');
  const side = 10 * (await measurePointsPerMeter());
  await dragCornerTo(1, { x: 150, y: 150 });
  await dragCornerTo(2, { x: 150 + side, y: 150 });
  await dragCornerTo(3, { x: 150 + side, y: 150 + side });
  await dragCornerTo(4, { x: 150, y: 150 + side });

  await press('Save');

  expect(await screen.findByText("Corners don't look like a pitch.")).toBeOnTheScreen();
  expect(screen.getByText(/^They measure 10 × 10 m\./)).toBeOnTheScreen();
  await press('Back');
  await press('Discard');
  expect(await screen.findByRole('button', { name: 'Map pitch' })).toBeOnTheScreen();
  expect((await phone.storage.getAllKeys()).filter((key) => key.includes('pitch'))).toEqual([]);
  expect(await readServerDocuments(uid, 'pitches')).toEqual([]);
});
