import { fireEvent, screen } from "expo-router/testing-library";

import { buildElbowProject, buildProject, buildStraight } from "../../builders/project";
import { renderEditor, type TestDevice } from "../../support/renderApp";
import {
  getSegmentRow,
  listSegmentLabels,
  openSegment,
  SEGMENT_ROW_LABEL,
} from "../../support/segmentList";
import { advanceFrame, longPressButton, pressButton, pressKeys } from "../../support/userActions";

const FIRST = "Straight, length 10.0 mm";
const SECOND = "Straight, length 20.0 mm";
const THIRD = "Straight, length 30.0 mm";

function renderThreeStraights(): Promise<TestDevice> {
  return renderEditor(
    buildProject({ segments: [10, 20, 30].map((lengthMm) => buildStraight(lengthMm)) }),
  );
}

async function dropRow(fromIndex: number, toIndex: number): Promise<void> {
  fireEvent(screen.getByLabelText("Segments"), "dragEnd", { from: fromIndex, to: toIndex });
  await advanceFrame();
}

/** React gives a host element a new props object only when its component renders. */
function listRowProps(): object[] {
  return screen
    .getAllByLabelText(SEGMENT_ROW_LABEL, { includeHiddenElements: true })
    .map((row) => row.props);
}

test("dropping a dragged row reorders the segments", async () => {
  await renderThreeStraights();

  await dropRow(0, 2);

  expect(listSegmentLabels()).toEqual([SECOND, THIRD, FIRST]);
});

test("dropping a row plays a haptic tap", async () => {
  const { services } = await renderThreeStraights();

  await dropRow(0, 2);

  expect(services.haptics.playTap).toHaveBeenCalledTimes(1);
});

test("Undo reverses a drop", async () => {
  await renderThreeStraights();
  await dropRow(0, 2);

  await pressButton("Undo");

  expect(listSegmentLabels()).toEqual([FIRST, SECOND, THIRD]);
});

test("dropping a row at its own index records no undo step", async () => {
  await renderThreeStraights();

  await dropRow(1, 1);

  expect(screen.getByLabelText("Undo")).toBeDisabled();
});

test.each([
  ["Move up", [SECOND, FIRST, THIRD]],
  ["Move down", [FIRST, THIRD, SECOND]],
  ["Delete segment", [FIRST, THIRD]],
])("the long-press menu of a row has %s", async (action, expectedLabels) => {
  await renderThreeStraights();

  await longPressButton(/^Segment 2,/);
  await pressButton(action);

  expect(listSegmentLabels()).toEqual(expectedLabels);
});

test.each([
  ["moveUp", 2, [SECOND, FIRST, THIRD]],
  ["moveDown", 2, [FIRST, THIRD, SECOND]],
  ["moveUp", 1, [FIRST, SECOND, THIRD]],
  ["moveDown", 3, [FIRST, SECOND, THIRD]],
])(
  "the accessibility action %s on row %i moves it within the list",
  async (actionName, segmentNumber, expectedLabels) => {
    await renderThreeStraights();

    fireEvent(getSegmentRow(segmentNumber), "accessibilityAction", { nativeEvent: { actionName } });
    await advanceFrame();

    expect(listSegmentLabels()).toEqual(expectedLabels);
  },
);

test("a key press re-renders only the row whose text changed", async () => {
  await renderThreeStraights();
  await openSegment(2);
  const previousProps = listRowProps();

  await pressKeys("5");

  expect(listRowProps().map((props, index) => props !== previousProps[index])).toEqual([
    false,
    true,
    false,
  ]);
});

test("a tablet keeps the list visible beside the Segment editor", async () => {
  await renderEditor(buildElbowProject(), { windowSize: { width: 1024, height: 768 } });

  await openSegment(1);

  expect(screen.getByLabelText("Keypad")).toBeOnTheScreen();
  expect(listSegmentLabels()).toHaveLength(3);
});
