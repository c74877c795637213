import { createGridMission, createRectangle, toPoint, toPolygon } from "../../../../test/planningFixtures.js";
import { getHoles } from "../../../planning/polygons.js";
import { createEditorState, MAX_UNDO_COUNT, reduceEditor } from "./editorReducer.js";
import { createDraft } from "./missionDraft.js";
import { BOUNDARY, getShapeVertices } from "./shapes.js";

const SQUARE = createRectangle(100, 100);
const TRIANGLE = [
  [20, 20],
  [40, 20],
  [30, 40],
];

const openEditor = (fields) =>
  createEditorState(createDraft(createGridMission({ polygon: toPolygon(SQUARE), ...fields })));
const runActions = (state, ...actions) => actions.flat().reduce(reduceEditor, state);
const toPoints = (pairs) => pairs.map((pair) => toPoint(pair));
const tapAt = (...pairs) => toPoints(pairs).map((point) => ({ type: "tapMap", point }));
const moveVertex = (index, pair) => ({ type: "moveVertex", index, point: toPoint(pair) });
const changeAltitude = (altitudeM, gestureKey) => ({ type: "change", patch: { altitudeM }, gestureKey });
const deleteVertex = (index) => [{ type: "toggleVertex", index }, { type: "deleteSelectedVertex" }];
const drag = (...actions) => [{ type: "startDrag" }, ...actions, { type: "endGesture" }];
const drawZone = (pairs) => [{ type: "startZone" }, ...tapAt(...pairs)];
const getBoundary = (state) => getShapeVertices(state.draft, BOUNDARY);
const UNDO = { type: "undo" };
const REDO = { type: "redo" };
const FINISH = { type: "finishShape" };

describe("boundary", () => {
  test("taps on an empty map append vertices in their order, also when edges cross", () => {
    const bowTie = [
      [0, 0],
      [100, 0],
      [0, 100],
      [100, 100],
    ];
    expect(getBoundary(runActions(openEditor({ polygon: null }), tapAt(...bowTie)))).toEqual(toPoints(bowTie));
  });

  test("a tap on a finished boundary splits its nearest edge", () => {
    expect(getBoundary(runActions(openEditor(), tapAt([120, 50])))[2]).toEqual(toPoint([120, 50]));
  });

  test("a tap while a vertex is selected only clears the selection", () => {
    const state = runActions(openEditor(), { type: "toggleVertex", index: 1 }, tapAt([120, 50]));
    expect(state).toMatchObject({ selectedVertexIndex: null, undoStack: [] });
  });

  test("moving the first vertex keeps the ring closed", () => {
    const [ring] = runActions(openEditor(), moveVertex(0, [-10, -10])).draft.polygon.coordinates;
    expect(ring).toEqual(toPolygon([[-10, -10], ...SQUARE.slice(1)]).coordinates[0]);
  });

  test("a vertex dragged across its neighbour keeps its index", () => {
    const state = runActions(openEditor(), drag(moveVertex(1, SQUARE[2]), moveVertex(1, [150, 0])));
    expect(getBoundary(state)).toEqual(toPoints([SQUARE[0], [150, 0], SQUARE[2], SQUARE[3]]));
  });

  test("deleting removes only the selected vertex", () => {
    expect(getBoundary(runActions(openEditor(), deleteVertex(1)))).toEqual(toPoints([SQUARE[0], SQUARE[2], SQUARE[3]]));
  });

  test("deleting below three vertices returns to drawing", () => {
    expect(runActions(openEditor(), deleteVertex(0), deleteVertex(0)).isDrawing).toBe(true);
  });

  test("deleting the last vertex leaves no polygon", () => {
    expect(runActions(openEditor({ polygon: null }), tapAt([0, 0]), deleteVertex(0)).draft.polygon).toBeNull();
  });

  test("editing the boundary keeps its holes", () => {
    const polygon = toPolygon(SQUARE, { holes: [TRIANGLE] });
    const state = runActions(openEditor({ polygon }), moveVertex(2, [120, 120]));
    expect(state.draft.polygon.coordinates[1]).toEqual(polygon.coordinates[1]);
  });

  test("an imported boundary ends drawing", () => {
    const importAction = { type: "replaceArea", patch: { polygon: toPolygon(SQUARE) } };
    expect(runActions(openEditor({ polygon: null }), importAction).isDrawing).toBe(false);
  });

  test("a tap in orbit mode sets the centre", () => {
    const { lat, lon } = toPoint([5, 5]);
    const state = runActions(openEditor({ mode: "orbit" }), tapAt([5, 5]));
    expect(state.draft).toMatchObject({ centerLat: lat, centerLon: lon, polygon: toPolygon(SQUARE) });
  });
});

describe("exclusion zones", () => {
  test("taps after startZone draw a zone and leave the boundary alone", () => {
    const { draft } = runActions(openEditor(), drawZone(TRIANGLE), FINISH);
    expect(draft).toMatchObject({ polygon: toPolygon(SQUARE), exclusionZones: [toPolygon(TRIANGLE)] });
  });

  test("a zone with two vertices is dropped when it is finished", () => {
    expect(runActions(openEditor(), drawZone(TRIANGLE.slice(0, 2)), FINISH).draft.exclusionZones).toEqual([]);
  });

  test("cancelling a zone before its first vertex adds no undo step", () => {
    expect(runActions(openEditor(), drawZone([]), { type: "deleteShape" }).undoStack).toEqual([]);
  });

  test("a tap inside a zone activates it", () => {
    const state = runActions(openEditor({ exclusionZones: [toPolygon(TRIANGLE)] }), tapAt([30, 25]));
    expect(state.activeShape).toEqual({ kind: "zone", index: 0 });
  });

  test("a tapped hole can be deleted", () => {
    const polygon = toPolygon(SQUARE, { holes: [TRIANGLE] });
    const state = runActions(openEditor({ polygon }), tapAt([30, 25]), { type: "deleteShape" });
    expect(state.draft.polygon).toEqual(toPolygon(SQUARE));
  });

  test("a hole keeps its height when a vertex of the boundary moves", () => {
    const polygon = toPolygon(SQUARE, { holes: [TRIANGLE] });
    const setHeight = [...tapAt([30, 25]), { type: "setZoneHeight", heightM: 40 }, FINISH];
    const state = runActions(openEditor({ polygon }), setHeight, moveVertex(2, [120, 120]));
    expect(getHoles(state.draft)).toMatchObject([{ heightM: 40 }]);
  });

  test("deleting a hole leaves the next hole its own height", () => {
    const holes = [TRIANGLE, createRectangle(10, 10, [60, 60])];
    const polygon = { ...toPolygon(SQUARE, { holes }), holeHeightsM: [40, 25] };
    const state = runActions(openEditor({ polygon }), tapAt([30, 25]), { type: "deleteShape" });
    expect(getHoles(state.draft)).toMatchObject([{ heightM: 25 }]);
  });

  test("a zone keeps its height when a vertex moves", () => {
    const state = runActions(
      openEditor(),
      drawZone(TRIANGLE),
      { type: "setZoneHeight", heightM: 40 },
      moveVertex(0, [10, 10]),
    );
    expect(state.draft.exclusionZones[0].heightM).toBe(40);
  });

  test("an emptied height is removed from the zone", () => {
    const exclusionZones = [{ ...toPolygon(TRIANGLE), heightM: 40 }];
    const state = runActions(openEditor({ exclusionZones }), tapAt([30, 25]), { type: "setZoneHeight", heightM: null });
    expect(state.draft.exclusionZones).toStrictEqual([toPolygon(TRIANGLE)]);
  });
});

describe("history", () => {
  test("a midpoint drag is one undo step", () => {
    const insertion = { type: "insertVertex", index: 1, point: toPoint([50, 0]) };
    const state = runActions(openEditor(), drag(insertion, moveVertex(1, [50, -10]), moveVertex(1, [50, -20])), UNDO);
    expect(state.draft).toEqual(openEditor().draft);
  });

  test("two drags are two undo steps", () => {
    const state = runActions(openEditor(), drag(moveVertex(0, [-5, 0])), drag(moveVertex(0, [-9, 0])), UNDO);
    expect(getBoundary(state)[0]).toEqual(toPoint([-5, 0]));
  });

  test("the keystrokes in one field are one undo step", () => {
    const state = runActions(openEditor(), changeAltitude(7, "altitudeM"), changeAltitude(75, "altitudeM"), UNDO);
    expect(state.draft.altitudeM).toBe(60);
  });

  test("redo restores what undo removed", () => {
    expect(runActions(openEditor(), changeAltitude(75), UNDO, REDO).draft.altitudeM).toBe(75);
  });

  test("an edit after an undo clears redo", () => {
    expect(runActions(openEditor(), changeAltitude(75), UNDO, changeAltitude(90), REDO).draft.altitudeM).toBe(90);
  });

  test("a change to the same value adds no undo step", () => {
    expect(runActions(openEditor(), changeAltitude(60)).undoStack).toEqual([]);
  });

  test("undoing a zone's vertex reopens that zone", () => {
    const state = runActions(openEditor(), drawZone(TRIANGLE), FINISH, UNDO);
    expect(state).toMatchObject({ activeShape: { kind: "zone", index: 0 }, isDrawing: true });
  });

  test("undo is ignored during a drag", () => {
    const state = runActions(openEditor(), { type: "startDrag" }, moveVertex(0, [-5, 0]));
    expect(reduceEditor(state, UNDO)).toBe(state);
  });

  test("the history keeps the latest MAX_UNDO_COUNT steps", () => {
    const changes = Array.from({ length: MAX_UNDO_COUNT + 5 }, (_, index) => changeAltitude(index + 61));
    const { undoStack } = runActions(openEditor(), changes);
    expect([undoStack.length, undoStack[0].draft.altitudeM]).toEqual([MAX_UNDO_COUNT, 65]);
  });
});
