// A simulation of a tube on a rotary draw bender. It imports nothing from the app: it moves and
// bends a row of material points, and measures them as a fabricator would.
//
// The die touches the x axis at the origin and always bends toward +y. The clamp is on the -x
// side, and the tube that is still to be drawn around the die lies along +x.

export interface Machine {
  radiusMm: number;
  outerDiameterMm: number;
  /** A hand bender lines the mark up on an angle scale, any other on one fixed pointer. */
  hasAngleScale: boolean;
  /** The x of the pointer, or of the zero of the angle scale. */
  pointerX: number;
  /** The strain of the centerline within a bend. */
  elongation: number;
  /** On release a bend opens by `elasticDeg`, then keeps `retainedRatio` of the rest. */
  elasticDeg: number;
  retainedRatio: number;
}

interface Position {
  x: number;
  y: number;
}

interface MaterialPoint extends Position {
  /** Of the centerline, from the clamp side toward the free side. */
  headingRad: number;
  markName?: string;
}

const ON_AXIS_TOLERANCE_MM = 1e-4;

function convertToRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

function rotatePoint(point: MaterialPoint, pivot: Position, angleRad: number): MaterialPoint {
  const [x, y] = [point.x - pivot.x, point.y - pivot.y];
  return {
    ...point,
    x: pivot.x + x * Math.cos(angleRad) - y * Math.sin(angleRad),
    y: pivot.y + x * Math.sin(angleRad) + y * Math.cos(angleRad),
    headingRad: point.headingRad + angleRad,
  };
}

/** Where the tangent at `point` crosses the x axis. */
function findAxisCrossingX({ x, y, headingRad }: MaterialPoint): number {
  return x - (y * Math.cos(headingRad)) / Math.sin(headingRad);
}

export class SimulatedTube {
  /** From the clamp side to the free side. */
  private points: MaterialPoint[];

  /** A straight blank, with its start on the clamp side. */
  constructor(
    private readonly machine: Machine,
    lengthMm: number,
  ) {
    this.points = [0, lengthMm].map((x) => ({ x, y: 0, headingRad: 0 }));
  }

  /** Scribes a mark `positionMm` from the start of the blank, before the blank is moved. */
  scribeMark(markName: string, positionMm: number): void {
    const index = this.points.findIndex(({ x }) => x >= positionMm - ON_AXIS_TOLERANCE_MM);
    if (index < 0 || positionMm < -ON_AXIS_TOLERANCE_MM) {
      throw new RangeError(`mark ${markName} at ${positionMm} mm is off the blank`);
    }
    this.points.splice(Math.max(index, 1), 0, { x: positionMm, y: 0, headingRad: 0, markName });
  }

  rollOver(): void {
    this.points = this.points.map((point) => ({
      ...point,
      y: -point.y,
      headingRad: -point.headingRad,
    }));
  }

  turnEndForEnd(): void {
    this.points = this.points
      .map((point) => ({ ...point, headingRad: point.headingRad + Math.PI }))
      .reverse();
  }

  /** Lays the tube in the machine with the mark on the pointer, or on `scaleDeg` of the scale. */
  alignMark(markName: string, scaleDeg: number): void {
    const { hasAngleScale, pointerX } = this.machine;
    // Each graduation is engraved where the legs of a bend of that angle intersect.
    const wrappedPoint = this.wrapAroundDie(
      { x: 0, y: 0, headingRad: 0 },
      convertToRadians(scaleDeg),
    );
    const graduationX = hasAngleScale ? findAxisCrossingX(wrappedPoint) : 0;
    // The die turns toward the clamp, so the corner forms on tube that now lies past the origin.
    this.moveToAxis(this.findMarkIndex(markName), pointerX - graduationX);
  }

  /** Draws the tube around the die until the dial reads `dialDeg`, and releases it. */
  bendTo(dialDeg: number, bendName: string): void {
    const { radiusMm, elongation, elasticDeg, retainedRatio } = this.machine;
    const angleRad = convertToRadians((dialDeg - elasticDeg) * retainedRatio);
    const drawnMm = (radiusMm * angleRad) / (1 + elongation);

    const lastClampedIndex = this.points.findLastIndex(
      ({ x, y }) => x < ON_AXIS_TOLERANCE_MM || Math.abs(y) > ON_AXIS_TOLERANCE_MM,
    );
    const clampedPoints = this.points.slice(0, lastClampedIndex + 1);
    const freePoints = this.points.slice(lastClampedIndex + 1);
    const isDieOnStraightTube =
      Math.abs(clampedPoints.at(-1)?.y ?? Infinity) <= ON_AXIS_TOLERANCE_MM &&
      (freePoints.at(-1)?.x ?? 0) >= drawnMm - ON_AXIS_TOLERANCE_MM;
    if (!isDieOnStraightTube) {
      throw new RangeError(`bend ${bendName} has no straight tube at the die`);
    }

    // The ends and the middle of the bend, and its outermost point as seen along each leg.
    const quarterTurnRatio = Math.min(Math.PI / 2 / angleRad, 1);
    const arcPoints = [
      { x: drawnMm / 2, y: 0, headingRad: 0, markName: bendName },
      ...[0, 1, quarterTurnRatio, 1 - quarterTurnRatio].map((ratio) => ({
        x: drawnMm * ratio,
        y: 0,
        headingRad: 0,
      })),
    ];
    const drawnPoints = [...arcPoints, ...freePoints]
      .sort((first, second) => first.x - second.x)
      .map((point) =>
        point.x >= drawnMm
          ? { ...point, x: point.x - drawnMm }
          : this.wrapAroundDie({ ...point, x: 0 }, angleRad * (1 - point.x / drawnMm)),
      );
    this.points = [
      ...clampedPoints.map((point) => this.wrapAroundDie(point, angleRad)),
      ...drawnPoints,
    ];
  }

  /** Cuts off the tube on the clamp side of the mark. */
  trimAt(markName: string): void {
    this.points = this.points.slice(this.findMarkIndex(markName));
  }

  /** Puts the clamp-side end on the origin, with the tube leaving it along +x. */
  moveToOrigin(): void {
    this.moveToAxis(0, 0);
  }

  /** The position of a scribed mark, or of the middle of a bend. */
  getPosition(markName: string): Position {
    return this.points[this.findMarkIndex(markName)]!;
  }

  getFreeEndPosition(): Position {
    return this.points.at(-1)!;
  }

  measureAngleDeg(): number {
    return (Math.abs(this.points.at(-1)!.headingRad - this.points[0]!.headingRad) * 180) / Math.PI;
  }

  /**
   * Measures the clamp-side leg of a single bend along its outer face: to a straightedge held
   * against the other leg or, past 90°, to the outermost point of the bend.
   */
  measureLegMm(): number {
    const halfDiameterMm = this.machine.outerDiameterMm / 2;
    this.moveToOrigin();
    if (this.getFreeEndPosition().y < 0) this.rollOver();
    // Lifted by halfDiameterMm, so that the outer face of this leg lies on the x axis.
    const outerFace = this.points.map(({ x, y, headingRad }) => ({
      x: x + halfDiameterMm * Math.sin(headingRad),
      y: y - halfDiameterMm * Math.cos(headingRad) + halfDiameterMm,
      headingRad,
    }));
    if (this.measureAngleDeg() > 90) return Math.max(...outerFace.map(({ x }) => x));
    return findAxisCrossingX(outerFace.at(-1)!);
  }

  private wrapAroundDie(point: MaterialPoint, angleRad: number): MaterialPoint {
    return rotatePoint(point, { x: 0, y: this.machine.radiusMm }, -angleRad);
  }

  private findMarkIndex(markName: string): number {
    const index = this.points.findIndex((point) => point.markName === markName);
    if (index < 0) throw new RangeError(`the tube has no mark ${markName}`);
    return index;
  }

  /** Moves the tube rigidly, so that the point at `index` lies at `x` and along the x axis. */
  private moveToAxis(index: number, x: number): void {
    const pivot = this.points[index]!;
    this.points = this.points
      .map((point) => rotatePoint(point, pivot, -pivot.headingRad))
      .map((point) => ({ ...point, x: point.x - pivot.x + x, y: point.y - pivot.y }));
  }
}
