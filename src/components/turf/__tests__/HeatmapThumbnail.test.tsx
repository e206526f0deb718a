import { act, render, screen } from '@testing-library/react-native';
import { analyzeRecording } from '@/logic/analysis/analyzeRecording';
import { buildRecording } from '@test/support/recordings';
import { HeatmapThumbnail } from '../HeatmapThumbnail';

const { thumbnail } = analyzeRecording(buildRecording()).stats;

beforeAll(() => jest.useFakeTimers());

/** Returns the SVG document that is drawn, or null when there is no image. */
function drawThumbnail(props: Parameters<typeof HeatmapThumbnail>[0]): string | null {
  render(<HeatmapThumbnail {...props} />);
  act(() => jest.runOnlyPendingTimers());
  const image = screen.queryByTestId('heatmap-thumbnail', { includeHiddenElements: true });
  return image && atob([image.props.source].flat()[0].uri.split(',')[1]);
}

test('a thumbnail whose cells are not base64 shows plain turf', () => {
  expect(drawThumbnail({ thumbnail: { ...thumbnail, cells: '?' } })).toBeNull();
});

test('the same cells on a mapped pitch are drawn again, with its lines', () => {
  const pitchSize = { lengthM: 100, widthM: 64 };
  expect(drawThumbnail({ thumbnail })).not.toContain('fill="none"');
  expect(drawThumbnail({ thumbnail: { ...thumbnail, pitchSize } })).toContain('fill="none"');
});

test('a small thumbnail has half the contours of a large one', () => {
  const countContours = (size) => drawThumbnail({ thumbnail, size }).match(/fill="rgb/g).length;
  expect([countContours('small'), countContours('large')]).toEqual([20, 40]);
});
