import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LatLon } from '@/logic/geo/latLon';
import type { Point } from '@/logic/geo/projection';
import { type CornerSelection, offsetCorners } from '@/logic/mapper/pitchDraft';

export interface DraftState {
  initialCorners: LatLon[];
  corners: LatLon[];
  /** The corners during a drag. Only the handles and the size subscribe to it, not the map or the screen. */
  draggedCorners: LatLon[] | null;
  selection: CornerSelection;
  /** True from a refused save until the next change or `dismissRejection`. */
  isRejected: boolean;
  selectCorner(selection: CornerSelection): void;
  dragCorner(index: number, coordinate: LatLon): void;
  /** Another finger may still be dragging another corner, whose start in `corners` must not change. */
  endDrag(index: number): void;
  endAllDrags(): void;
  nudgeSelection(offsetM: Point): void;
  resetCorners(): void;
  /** Also replaces `corners`, unless the player has moved one. */
  setInitialCorners(corners: LatLon[]): void;
  rejectCorners(): void;
  dismissRejection(): void;
}

export type DraftStore = StoreApi<DraftState>;

export function selectVisibleCorners({ corners, draggedCorners }: DraftState): LatLon[] {
  return draggedCorners ?? corners;
}

export function selectHasChanges({ corners, initialCorners }: DraftState): boolean {
  return corners.some((corner, index) => corner !== initialCorners[index]);
}

function replaceCorner(corners: LatLon[], index: number, newCorner: LatLon): LatLon[] {
  return corners.map((corner, cornerIndex) => (cornerIndex === index ? newCorner : corner));
}

export function createDraftStore(initialCorners: LatLon[]): DraftStore {
  return createStore<DraftState>((set, get) => ({
    initialCorners,
    corners: initialCorners,
    draggedCorners: null,
    selection: 0,
    isRejected: false,
    selectCorner: (selection) => set({ selection }),
    dragCorner: (index, coordinate) =>
      set({
        draggedCorners: replaceCorner(selectVisibleCorners(get()), index, coordinate),
        isRejected: false,
      }),
    endDrag(index) {
      const visibleCorners = selectVisibleCorners(get());
      const corners = replaceCorner(get().corners, index, visibleCorners[index]);
      const isOtherCornerDragged = corners.some(
        (corner, cornerIndex) => corner !== visibleCorners[cornerIndex],
      );
      set({ corners, draggedCorners: isOtherCornerDragged ? visibleCorners : null });
    },
    endAllDrags: () => set({ corners: selectVisibleCorners(get()), draggedCorners: null }),
    nudgeSelection: (offsetM) =>
      set({ corners: offsetCorners(get().corners, get().selection, offsetM), isRejected: false }),
    resetCorners: () => set({ corners: get().initialCorners, isRejected: false }),
    setInitialCorners: (corners) =>
      set({ initialCorners: corners, ...(!selectHasChanges(get()) && { corners }) }),
    rejectCorners: () => set({ isRejected: true }),
    dismissRejection: () => set({ isRejected: false }),
  }));
}
