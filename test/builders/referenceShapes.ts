import { Arc, Box, Point, Segment, Vector } from "@flatten-js/core";

import type { SegmentShape } from "../../src/utils/project/schema";

/**
 * Builds a tangent-length part with @flatten-js/core and none of the app's geometry: its
 * centerline, or the parallel curve `leftOffsetMm` to the left of it.
 */
export function buildReferenceShapes(
  part: { segments: readonly SegmentShape[]; viewRotationDeg?: number },
  leftOffsetMm = 0,
): (Segment | Arc)[] {
  let direction = new Vector(1, 0).rotate(((part.viewRotationDeg ?? 0) * Math.PI) / 180);
  let position = new Point(0, 0).translate(direction.rotate90CCW().multiply(leftOffsetMm));
  return part.segments.map((segment) => {
    const start = position;
    if (segment.type === "straight") {
      position = start.translate(direction.multiply(segment.lengthMm));
      return new Segment(start, position);
    }
    const turnSign = segment.direction === "L" ? 1 : -1;
    const radiusMm = segment.radiusMm - turnSign * leftOffsetMm;
    const sweepRad = (turnSign * segment.angleDeg * Math.PI) / 180;
    const center = start.translate(direction.rotate90CCW().multiply(turnSign * radiusMm));
    position = start.rotate(sweepRad, center);
    direction = direction.rotate(sweepRad);
    return new Arc(
      center,
      radiusMm,
      new Vector(center, start).slope,
      new Vector(center, position).slope,
      turnSign > 0,
    );
  });
}

export function getReferenceBox(shapes: readonly (Segment | Arc)[]): Box {
  return shapes.reduce((box, shape) => box.merge(shape.box), new Box());
}
