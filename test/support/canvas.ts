import { act, fireEvent, screen } from "expo-router/testing-library";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { Path } from "react-native-svg";

import { advanceFrame } from "./userActions";
import type { Point } from "../../src/utils/geometry/point";

const CANVAS_LAYOUT = { x: 0, y: 0, width: 390, height: 320 };

/** The SVG path of a line, an arc and a line. */
const ELBOW_PATH =
  /^M[\d. ]+L([\d.]+) ([\d.]+)A[\d.]+ [\d.]+ 0 0 ([01]) ([\d.]+) ([\d.]+)L[\d. ]+$/;

interface DrawnArc {
  start: Point;
  end: Point;
  isCounterclockwise: boolean;
}

/** Gives every visible canvas a size. Until then it draws nothing. */
export async function layOutCanvases(): Promise<void> {
  for (const canvas of screen.getAllByRole("img")) {
    fireEvent(canvas, "layout", { nativeEvent: { layout: CANVAS_LAYOUT } });
  }
  await advanceFrame();
}

export async function tapCanvas(point: Point): Promise<void> {
  act(() =>
    fireGestureHandler(getByGestureTestId("canvas-tap"), [{ state: State.ACTIVE, ...point }]),
  );
  await advanceFrame();
}

/** Reads the arc of a straight, bend, straight part from the schematic, in screen coordinates. */
export function getDrawnArc(): DrawnArc {
  const match = screen
    .getByRole("img", { name: /^Schematic/ })
    .findAllByType(Path)
    .map((path) => ELBOW_PATH.exec(path.props.d))
    .find((result) => result !== null);
  if (!match) throw new Error(`no path of the schematic matches ${ELBOW_PATH}`);
  const [, startX, startY, sweepFlag, endX, endY] = match;
  return {
    start: { x: Number(startX), y: Number(startY) },
    end: { x: Number(endX), y: Number(endY) },
    isCounterclockwise: sweepFlag === "0",
  };
}

/** Taps the middle of the drawn arc, which must be a quarter circle that starts horizontally. */
export async function tapDrawnArc(): Promise<void> {
  const { start, end } = getDrawnArc();
  await tapCanvas({
    x: start.x + (end.x - start.x) * Math.SQRT1_2,
    y: start.y + (end.y - start.y) * (1 - Math.SQRT1_2),
  });
}
