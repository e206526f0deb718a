import { act, screen } from '@testing-library/react-native';
import { buildRecording, createSprintProfile } from '@test/support/recordings';
import { press, renderHome } from '@test/support/renderApp';

test.each([
  { name: 'a steady 3 m/s', startTimesSec: [], expectedCount: 0 },
  { name: '6 m/s for 3 s', startTimesSec: [120], expectedCount: 1 },
])(
  '$name gives $expectedCount sprints and highlighted segments',
  async ({ startTimesSec, expectedCount }) => {
    const { phone } = await renderHome();
    const speedMps = createSprintProfile(startTimesSec, { speedMps: 6, durationSec: 3 });
    await act(() => phone.watch.sendRecording(buildRecording({ speedMps })));
    await press(/1\.8 km/);

    await press('Satellite', 'radio');
    await screen.findByLabelText(/^Satellite map/);
    expect(screen.queryAllByTestId('map-polyline')).toHaveLength(expectedCount);

    await press('Stats', 'tab');
    expect(await screen.findByLabelText(`Sprints: ${expectedCount}`)).toBeOnTheScreen();
  },
);
