import { screen } from "expo-router/testing-library";

import { pressElement, type TestElement } from "./userActions";

export const SEGMENT_ROW_LABEL = /^Segment \d+,/;

export function getSegmentRow(segmentNumber: number): TestElement {
  return screen.getByLabelText(new RegExp(`^Segment ${segmentNumber},`));
}

/** The label of each visible row without its number: "Straight, length 200.0 mm". */
export function listSegmentLabels(): string[] {
  return screen
    .queryAllByLabelText(SEGMENT_ROW_LABEL)
    .map((row) => row.props.accessibilityLabel.replace(SEGMENT_ROW_LABEL, "").trim());
}

export async function openSegment(segmentNumber: number): Promise<void> {
  await pressElement(getSegmentRow(segmentNumber));
}
