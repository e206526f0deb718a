import { buildPitchCorners } from '@test/support/recordings';
import { createDraftStore } from '../draftStore';

test('releasing one of two dragged corners leaves the start of the other drag unchanged', () => {
  const corners = buildPitchCorners();
  const moved = buildPitchCorners({ lengthM: 110 });
  const store = createDraftStore(corners);
  const { dragCorner, endDrag } = store.getState();
  dragCorner(0, moved[0]);
  dragCorner(1, moved[1]);

  endDrag(0);
  expect(store.getState().corners).toEqual([moved[0], ...corners.slice(1)]);

  endDrag(1);
  expect(store.getState()).toMatchObject({
    corners: [moved[0], moved[1], ...corners.slice(2)],
    draggedCorners: null,
  });
});

describe('a pitch that arrives while the editor is open', () => {
  const savedCorners = buildPitchCorners({ lengthM: 90 });

  test('replaces untouched corners', () => {
    const store = createDraftStore(buildPitchCorners());
    store.getState().setInitialCorners(savedCorners);
    expect(store.getState().corners).toEqual(savedCorners);
  });

  test('does not replace moved corners', () => {
    const store = createDraftStore(buildPitchCorners());
    store.getState().nudgeSelection([1, 0]);
    const movedCorners = store.getState().corners;
    store.getState().setInitialCorners(savedCorners);
    expect(store.getState().corners).toEqual(movedCorners);
  });
});
