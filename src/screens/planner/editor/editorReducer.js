import { MIN_VERTEX_COUNT } from "../../../planning/limits.js";
import {
  BOUNDARY,
  findExclusionShape,
  findInsertionIndex,
  getShapeHeightPatch,
  getShapePatch,
  getShapeVertices,
  replaceItem,
} from "./shapes.js";

export const MAX_UNDO_COUNT = 100;

/**
 * @typedef {object} EditorState
 * @property {object} draft The mission's name and plan fields.
 * @property {object} activeShape The shape whose vertices have handles.
 * @property {boolean} isDrawing Whether a tap appends a vertex. Otherwise it inserts one into the nearest edge.
 * @property {number | null} selectedVertexIndex
 * @property {object | null} dragStartDraft The draft when the current drag began; null outside a drag.
 * @property {string | null} gestureKey Consecutive edits with one key are a single undo step.
 * @property {object[]} undoStack
 * @property {object[]} redoStack
 */

const DRAG_GESTURE_KEY = "drag";

const isIncomplete = (draft, shape) => getShapeVertices(draft, shape).length < MIN_VERTEX_COUNT;
const getSnapshot = ({ draft, activeShape, isDrawing }) => ({ draft, activeShape, isDrawing });

function activateShape(state, activeShape) {
  return { ...state, activeShape, isDrawing: isIncomplete(state.draft, activeShape), selectedVertexIndex: null };
}

/** Returns the EditorState of `draft` with an empty history. */
export function createEditorState(draft) {
  return activateShape({ draft, dragStartDraft: null, gestureKey: null, undoStack: [], redoStack: [] }, BOUNDARY);
}

function applyPatch(state, patch, requestedGestureKey = null) {
  if (Object.keys(patch).every((field) => Object.is(patch[field], state.draft[field]))) return state;
  const gestureKey = state.dragStartDraft ? DRAG_GESTURE_KEY : requestedGestureKey;
  const isSameStep = gestureKey !== null && gestureKey === state.gestureKey;
  return {
    ...state,
    draft: { ...state.draft, ...patch },
    gestureKey,
    undoStack: isSameStep ? state.undoStack : [...state.undoStack, getSnapshot(state)].slice(-MAX_UNDO_COUNT),
    redoStack: [],
  };
}

function editVertices(state, getEditedVertices) {
  const { draft, activeShape } = state;
  return applyPatch(state, getShapePatch(draft, activeShape, getEditedVertices(getShapeVertices(draft, activeShape))));
}

function insertVertex(state, { index, point }) {
  const editedState = editVertices(state, (vertices) => [...vertices.slice(0, index), point, ...vertices.slice(index)]);
  return { ...editedState, selectedVertexIndex: null };
}

function deleteShape(state) {
  const isDrawn = getShapeVertices(state.draft, state.activeShape).length > 0;
  return activateShape(isDrawn ? editVertices(state, () => []) : state, BOUNDARY);
}

function deleteSelectedVertex(state) {
  if (getShapeVertices(state.draft, state.activeShape).length === 1) return deleteShape(state);
  const editedState = editVertices(state, (vertices) => replaceItem(vertices, state.selectedVertexIndex, []));
  const isDrawing = state.isDrawing || isIncomplete(editedState.draft, state.activeShape);
  return { ...editedState, isDrawing, selectedVertexIndex: null };
}

/** Returns to the boundary. An exclusion zone that is not a polygon yet is dropped. */
function finishShape(state) {
  const isUnusable = state.activeShape.kind !== "boundary" && isIncomplete(state.draft, state.activeShape);
  return isUnusable ? deleteShape(state) : activateShape(state, BOUNDARY);
}

function tapMap(state, { point }) {
  const { draft, activeShape, isDrawing } = state;
  if (state.selectedVertexIndex !== null) return { ...state, selectedVertexIndex: null };
  if (activeShape.kind === "boundary") {
    const tappedShape = findExclusionShape(draft, point);
    if (tappedShape) return activateShape(state, tappedShape);
    if (draft.mode === "orbit") return applyPatch(state, { centerLat: point.lat, centerLon: point.lon });
  }
  const vertices = getShapeVertices(draft, activeShape);
  return insertVertex(state, { index: isDrawing ? vertices.length : findInsertionIndex(vertices, point), point });
}

function restoreSnapshot(state, sourceStackName, targetStackName) {
  const sourceStack = state[sourceStackName];
  if (sourceStack.length === 0 || state.dragStartDraft) return state;
  return {
    ...state,
    ...sourceStack[sourceStack.length - 1],
    [sourceStackName]: sourceStack.slice(0, -1),
    [targetStackName]: [...state[targetStackName], getSnapshot(state)],
    selectedVertexIndex: null,
    gestureKey: null,
  };
}

const ACTION_REDUCERS = {
  change: (state, { patch, gestureKey }) => applyPatch(state, patch, gestureKey),
  /** A change that may replace the boundary or the mode, after which no vertex index is valid. */
  replaceArea: (state, { patch }) => activateShape(applyPatch(finishShape(state), patch), BOUNDARY),
  startDrag: (state) => ({ ...state, dragStartDraft: state.draft, gestureKey: null, selectedVertexIndex: null }),
  endGesture: (state) => ({ ...state, dragStartDraft: null, gestureKey: null }),
  tapMap,
  insertVertex,
  moveVertex: (state, { index, point }) => editVertices(state, (vertices) => replaceItem(vertices, index, [point])),
  toggleVertex: (state, { index }) => ({
    ...state,
    selectedVertexIndex: state.selectedVertexIndex === index ? null : index,
  }),
  deleteSelectedVertex,
  startZone(state) {
    const finishedState = finishShape(state);
    return activateShape(finishedState, { kind: "zone", index: finishedState.draft.exclusionZones.length });
  },
  selectShape: (state, { shape }) => activateShape(state, shape),
  setZoneHeight: (state, { heightM }) =>
    applyPatch(state, getShapeHeightPatch(state.draft, state.activeShape, heightM), "zoneHeight"),
  finishShape,
  deleteShape,
  undo: (state) => restoreSnapshot(state, "undoStack", "redoStack"),
  redo: (state) => restoreSnapshot(state, "redoStack", "undoStack"),
};

/** Returns the EditorState after `action`, whose `type` is a key of ACTION_REDUCERS. */
export function reduceEditor(state, action) {
  return ACTION_REDUCERS[action.type](state, action);
}
