import {
  createBlock,
  createColumnHeadingsBlock,
  createHeadingBlock,
  createRowCells,
  type Column,
} from "./blocks";
import type { Section } from "./paginate";
import type { SegmentLayout } from "../geometry/layout";
import { getSegment } from "../geometry/segmentPoints";
import type { BendPlan } from "../marks/bendPlan";
import { DIRECTION_LABELS, LENGTH_REFERENCE_LABELS } from "../project/describeProject";
import type { Segment } from "../project/schema";
import { formatAngle } from "../units/formatAngle";
import { formatLength } from "../units/formatLength";
import { UNIT_NAMES, type LengthFormat } from "../units/units";

const ROW_HEIGHT = 20;

interface SegmentRow {
  index: number;
  segment: Segment;
  layout: SegmentLayout;
}

function describeType({ segment, layout }: SegmentRow, format: LengthFormat): string {
  if (layout.type === "bend") {
    return `Bend ${layout.bendIndex + 1}, ${DIRECTION_LABELS[layout.direction].toLowerCase()}`;
  }
  if (segment.type !== "straight" || segment.lengthReference === "tangent") return "Straight";
  const reference = LENGTH_REFERENCE_LABELS[segment.lengthReference].toLowerCase();
  return `Straight (${formatLength(segment.lengthMm, format)} ${reference})`;
}

function createColumns(format: LengthFormat, showsPositions: boolean): Column<SegmentRow>[] {
  const positionColumns: Column<SegmentRow>[] = [
    {
      heading: "From",
      width: 13,
      getCell: ({ layout }) => formatLength(layout.startPosMm, format),
    },
    { heading: "To", width: 13, getCell: ({ layout }) => formatLength(layout.endPosMm, format) },
  ];
  return [
    { heading: "No.", width: 6, className: "left", getCell: ({ index }) => String(index + 1) },
    { heading: "Type", width: 30, className: "left", getCell: (row) => describeType(row, format) },
    {
      heading: "Straight or arc",
      width: 14,
      getCell: ({ layout }) =>
        formatLength(layout.type === "bend" ? layout.arcMm : layout.tangentLengthMm, format),
    },
    {
      heading: "Radius",
      width: 13,
      getCell: ({ layout }) =>
        layout.type === "bend" ? formatLength(layout.radiusMm, format) : "",
    },
    {
      heading: "Angle",
      width: 11,
      getCell: ({ layout }) => (layout.type === "bend" ? formatAngle(layout.angleDeg) : ""),
    },
    ...(showsPositions ? positionColumns : []),
  ];
}

export function buildSegmentsSection({ project, layout }: BendPlan, format: LengthFormat): Section {
  // Positions count from the start. Beside marks from another origin they could be scribed in error.
  const columns = createColumns(format, project.markOrigin === "start");
  return {
    heading: [
      createHeadingBlock(`Segments, in ${UNIT_NAMES[format.units]}`),
      createColumnHeadingsBlock(columns),
    ],
    rows: project.segments.map((segment, index) => {
      const row = { index, segment, layout: getSegment(layout.segments, index) };
      return createBlock("row", ROW_HEIGHT, ...createRowCells(columns, row));
    }),
  };
}
