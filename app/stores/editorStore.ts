import {
  annotationRefusal,
  appendPoint,
  deletePoint,
  extendStep,
  insertPoint,
  nudgePoint,
  pointRefusal,
  recordStep,
  redoStep,
  startHistory,
  undoStep,
  type Annotation,
  type Direction,
  type Displacement,
  type History,
  type LatLng,
  type MapContents,
  type Note,
  type RoutePoint,
} from '@route-map/core';
import { createStore, type StoreApi } from 'zustand';
import { newId } from '../services/ids';

export type EditorMode = 'route' | Annotation['kind'];

export interface Selection {
  index: number;
  /** The route before the present run of presses. What a press must not redraw is drawn from this. */
  before: RoutePoint[];
}

export type OpenSheet =
  | { kind: 'upload' }
  | { kind: 'annotation'; draft: Annotation }
  | { kind: 'note'; draft: Note; displacement: Displacement };

export interface EditorState {
  history: History<MapContents>;
  mode: EditorMode;
  selection: Selection | null;
  sheet: OpenSheet | null;
}

export interface Editor {
  store: StoreApi<EditorState>;
  /** Makes one undo step. */
  apply(edit: (contents: MapContents) => MapContents): void;
  undo(): void;
  redo(): void;
  setMode(mode: EditorMode): void;
  showSheet(sheet: OpenSheet | null): void;
  addPoint(place: LatLng): void;
  startAnnotation(draft: Omit<Annotation, 'id'>): void;
  select(index: number | null): void;
  /** These act on the selected point. */
  nudge(direction: Direction, zoom: number): void;
  insert(): void;
  rejoin(): void;
  deleteSelected(): void;
}

function selecting(points: RoutePoint[], index: number | null): Selection | null {
  return index !== null && points[index] ? { index, before: points } : null;
}

export function createEditor(initial: MapContents, onRefusal: (message: string) => void): Editor {
  const store = createStore<EditorState>(() => ({
    history: startHistory(initial),
    mode: 'route',
    selection: null,
    sheet: null,
  }));
  const { getState: get, setState: set } = store;
  const contents = (): MapContents => get().history.present;

  /** The selection stays on its point if that is still there, and otherwise goes to `fallback`. */
  function moveTo(history: History<MapContents>, fallback: number | null = null): void {
    const { selection } = get();
    const { points } = history.present;
    const selectedId = selection?.before[selection.index]?.id;
    const index = selection ? points.findIndex(({ id }) => id === selectedId) : -1;
    set({ history, selection: selecting(points, index >= 0 ? index : fallback) });
  }

  const record = (next: MapContents, fallback?: number): void =>
    moveTo(recordStep(get().history, next), fallback);

  function isAllowed(refusal: string | null): boolean {
    if (refusal) onRefusal(refusal);
    return !refusal;
  }

  const withSelection =
    <Rest extends unknown[]>(act: (selection: Selection, ...rest: Rest) => void) =>
    (...rest: Rest): void => {
      const { selection } = get();
      if (selection) act(selection, ...rest);
    };

  const select: Editor['select'] = (index) => {
    if (index !== (get().selection?.index ?? null)) set({ selection: selecting(contents().points, index) });
  };
  const showSheet: Editor['showSheet'] = (sheet) => set({ sheet, selection: null });
  const addPoint: Editor['addPoint'] = (place) => {
    if (isAllowed(pointRefusal(contents()))) record(appendPoint(contents(), newId(), place));
  };

  return {
    store,
    select,
    showSheet,
    addPoint,
    apply: (edit) => record(edit(contents())),
    undo: () => moveTo(undoStep(get().history)),
    redo: () => moveTo(redoStep(get().history)),
    setMode: (mode) => set({ mode }),

    startAnnotation(draft) {
      if (isAllowed(annotationRefusal(contents())))
        showSheet({ kind: 'annotation', draft: { id: newId(), ...draft } });
    },

    nudge: withSelection(({ index, before }, direction: Direction, zoom: number) => {
      const isFirstPress = before === contents().points;
      const next = nudgePoint(contents(), index, direction, zoom);
      set({ history: (isFirstPress ? recordStep : extendStep)(get().history, next) });
    }),

    insert: withSelection(({ index }) => {
      if (!isAllowed(pointRefusal(contents()))) return;
      const id = newId();
      record(insertPoint(contents(), index, id));
      select(contents().points.findIndex((point) => point.id === id));
    }),

    rejoin: withSelection(({ index }) => addPoint(contents().points[index]!)),

    deleteSelected: withSelection(({ index }) =>
      record(deletePoint(contents(), index), Math.max(0, index - 1)),
    ),
  };
}
