import { screen } from "expo-router/testing-library";
import { FlatList } from "react-native";

import { buildElbowProject } from "../../builders/project";
import { getDrawnArc, layOutCanvases, tapCanvas, tapDrawnArc } from "../../support/canvas";
import { renderEditor } from "../../support/renderApp";
import { getSegmentRow, listSegmentLabels, openSegment } from "../../support/segmentList";
import { pressKeys } from "../../support/userActions";

const EMPTY_CORNER = { x: 2, y: 2 };

test("a tap on the tube plays a haptic tap", async () => {
  const { services } = await renderEditor(buildElbowProject());
  await layOutCanvases();

  await tapDrawnArc();

  expect(services.haptics.playTap).toHaveBeenCalledTimes(1);
});

test("a tap on the tube leaves the Segment editor closed", async () => {
  await renderEditor(buildElbowProject());
  await layOutCanvases();

  await tapDrawnArc();

  expect(screen.queryByLabelText("Keypad")).not.toBeOnTheScreen();
});

test("a tap on the tube scrolls the list to its row", async () => {
  const scrollToIndex = jest.spyOn(FlatList.prototype, "scrollToIndex");
  await renderEditor(buildElbowProject());
  await layOutCanvases();

  await tapDrawnArc();

  expect(scrollToIndex).toHaveBeenCalledWith(expect.objectContaining({ index: 1 }));
});

test("a tap away from the tube clears the selection", async () => {
  await renderEditor(buildElbowProject());
  await layOutCanvases();
  await tapDrawnArc();

  await tapCanvas(EMPTY_CORNER);

  expect(getSegmentRow(2)).not.toBeSelected();
});

test("a tap away from the tube keeps a valid draft", async () => {
  await renderEditor(buildElbowProject());
  await layOutCanvases();
  await openSegment(1);
  await pressKeys("250");

  await tapCanvas(EMPTY_CORNER);

  expect(listSegmentLabels()[0]).toBe("Straight, length 250.0 mm");
});

test("a tap 23 dp beside a straight selects it", async () => {
  await renderEditor(buildElbowProject());
  await layOutCanvases();
  const { start } = getDrawnArc();

  await tapCanvas({ x: start.x - 10, y: start.y + 23 });

  expect(getSegmentRow(1)).toBeSelected();
});
