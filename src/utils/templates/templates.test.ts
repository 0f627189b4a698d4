import { Line, type Arc, type Point, type Segment } from "@flatten-js/core";
import * as fc from "fast-check";

import { applyTemplate, type TemplateResult, type TemplateValues } from "./applyTemplate";
import type { Template } from "./template";
import { TEMPLATES } from "./templates";
import { createDecimalArbitrary, SEEDED_RUNS } from "../../../test/builders/arbitraries";
import { LENGTH_FORMATS } from "../../../test/builders/lengthFormats";
import { buildStraight, generateTestId } from "../../../test/builders/project";
import { buildReferenceShapes, getReferenceBox } from "../../../test/builders/referenceShapes";
import { unwrapValue } from "../../../test/builders/unwrap";
import { getDimensionLengthMm } from "../geometry/dimension";
import { createProject, EMPTY_PROJECT_DETAILS } from "../project/createProject";
import { projectSchema } from "../project/schema";
import { parseNumberInput } from "../units/numberInput";
import type { LengthFormat } from "../units/units";

interface Form {
  template: Template;
  values: TemplateValues;
  outerDiameterMm: number;
  format: LengthFormat;
}

function createFormArbitrary(template: Template): fc.Arbitrary<Form> {
  const valueEntries = Object.entries(template.fields).map(([name, { rule }]) => {
    if (rule.kind === "angle") {
      return [
        name,
        fc.oneof(
          createDecimalArbitrary(0.5, rule.max),
          createDecimalArbitrary(15, rule.max),
          fc.constant(rule.max),
        ),
      ];
    }
    if (name === "radiusMm") return [name, createDecimalArbitrary(1, 500)];
    return [
      name,
      fc.oneof(...[300, 3000, 3000, rule.max].map((max) => createDecimalArbitrary(1, max))),
    ];
  });
  return fc.record({
    template: fc.constant(template),
    values: fc.record<TemplateValues>(Object.fromEntries(valueEntries)),
    outerDiameterMm: createDecimalArbitrary(1, 120),
    format: fc.constantFrom(...LENGTH_FORMATS),
  });
}

/** Types each limit that an error names, until none is named or one field is refused twice. */
function enterNamedLimits(
  { template, values, outerDiameterMm, format }: Form,
  correctedFields: string[] = [],
) {
  const details = { ...EMPTY_PROJECT_DETAILS, name: template.name, outerDiameterMm };
  const result = applyTemplate(template, values, details, format);
  if (result.ok) return { result, fieldRefusedTwice: null };
  const { field, message } = result.error;
  const [, limitText] = /at (?:least|most) (.+) to fit/.exec(message) ?? [];
  if (correctedFields.includes(field)) return { result, fieldRefusedTwice: field };
  if (!limitText) return { result, fieldRefusedTwice: null };

  const value = unwrapValue(parseNumberInput(limitText, template.fields[field]!.rule, format));
  return enterNamedLimits(
    { template, values: { ...values, [field]: value }, outerDiameterMm, format },
    [...correctedFields, field],
  );
}

/** The outer face or the centerline, as the template is measured, rebuilt from the layout. */
function buildMeasuredCurve(template: Template, { part, layout }: TemplateResult) {
  const segments = layout.segments.map((segment) =>
    segment.type === "bend" ? segment : buildStraight(segment.tangentLengthMm),
  );
  const outwardSign =
    segments.find((segment) => segment.type === "bend")!.direction === "R" ? 1 : -1;
  const leftOffsetMm =
    template.reference === "outside" ? (outwardSign * part.outerDiameterMm!) / 2 : 0;
  const shapes: (Segment | Arc)[] = buildReferenceShapes({ ...part, segments }, leftOffsetMm);
  return {
    arcs: shapes.filter((shape) => "sweep" in shape),
    start: shapes[0]!.start,
    end: shapes.at(-1)!.end,
    box: getReferenceBox(shapes),
  };
}

/** The intersection of the tangents at both ends of `arc`. */
function findCorner(arc: Arc): Point {
  const startTangent = new Line(arc.start, arc.tangentInStart().rotate90CCW());
  return startTangent.intersect(new Line(arc.end, arc.tangentInEnd().rotate90CCW()))[0]!;
}

function measureAngleDeg(arc: Arc): number {
  return (arc.sweep * 180) / Math.PI;
}

/** To the corner or, from 90° on, to the outermost point of the bend. */
function measureLegMm(legEnd: Point, tangentPoint: Point, arc: Arc): number {
  return measureAngleDeg(arc) < 90
    ? legEnd.distanceTo(findCorner(arc))[0]
    : legEnd.distanceTo(tangentPoint)[0] + arc.r;
}

const MEASUREMENTS: Record<
  string,
  (curve: ReturnType<typeof buildMeasuredCurve>) => TemplateValues
> = {
  "L bend": ({ arcs: [arc], start, end }) => ({
    firstLegMm: measureLegMm(start, arc!.start, arc!),
    secondLegMm: measureLegMm(end, arc!.end, arc!),
    angleDeg: measureAngleDeg(arc!),
  }),
  "U bend": ({ box, start, end }) => ({
    widthMm: box.width,
    heightMm: Math.min(start.y, end.y) - box.ymin,
  }),
  Offset: ({ arcs, end }) => ({
    heightMm: end.y,
    angleDeg: measureAngleDeg(arcs[0]!),
    cornerDistanceMm: findCorner(arcs[0]!).x,
    runMm: end.x,
  }),
  Saddle: ({ arcs, box, end }) => ({
    heightMm: box.ymax - end.y,
    angleDeg: measureAngleDeg(arcs[1]!),
    centerDistanceMm: arcs[1]!.middle().x,
    runMm: end.x,
  }),
  Hoop: ({ arcs, box, end }) => ({
    widthMm: box.width,
    heightMm: box.ymax - end.y,
    topWidthMm: findCorner(arcs[2]!).x - findCorner(arcs[1]!).x,
    leanDeg: measureAngleDeg(arcs[0]!),
  }),
  Arch: ({ box, start, end }) => ({ spanMm: end.x - start.x, riseMm: box.height }),
  Frame: ({ box, start, end }) => ({
    widthMm: box.width,
    heightMm: box.height,
    gapMm: start.distanceTo(end)[0],
  }),
};

describe.each(TEMPLATES)("$name", (template) => {
  const formArbitrary = createFormArbitrary(template);
  // Entering the named limits makes many of these sizes the smallest that the template accepts.
  const acceptedArbitrary = formArbitrary
    .map((form) => enterNamedLimits(form).result)
    .filter(({ ok }) => ok)
    .map(unwrapValue);

  it("accepts each limit that it names", () => {
    fc.assert(
      fc.property(formArbitrary, (form) => {
        expect(enterNamedLimits(form).fieldRefusedTwice).toBeNull();
      }),
      SEEDED_RUNS,
    );
  });

  it("creates a valid project from any accepted size", () => {
    fc.assert(
      fc.property(acceptedArbitrary, ({ part }) => {
        expect(projectSchema.safeParse(createProject(part, generateTestId)).error).toBeUndefined();
      }),
      SEEDED_RUNS,
    );
  });

  it("has no too-short straight at any accepted size", () => {
    fc.assert(
      fc.property(acceptedArbitrary, ({ layout }) => {
        expect(layout.hasTooShortStraight).toBe(false);
      }),
      SEEDED_RUNS,
    );
  });

  it("measures the size that was asked for", () => {
    fc.assert(
      fc.property(acceptedArbitrary, (result) => {
        const measuredValues: TemplateValues = {
          ...MEASUREMENTS[template.name]!(buildMeasuredCurve(template, result)),
          radiusMm: result.layout.segments.find((segment) => segment.type === "bend")!.radiusMm,
        };
        for (const [name, expected] of Object.entries(result.values)) {
          expect(measuredValues[name]).toBeCloseTo(expected, 3);
        }
      }),
      SEEDED_RUNS,
    );
  });

  it("draws each dimension at the length of its field", () => {
    fc.assert(
      fc.property(acceptedArbitrary, ({ part, values, fieldTargets }) => {
        // Under half the diameter, the inner face of a bend folds through the outer one.
        fc.pre(values.radiusMm === undefined || values.radiusMm >= part.outerDiameterMm! / 2);
        for (const [name, target] of Object.entries(fieldTargets)) {
          if ("dimension" in target) {
            expect(getDimensionLengthMm(target.dimension)).toBeCloseTo(values[name]!, 3);
          }
        }
      }),
      SEEDED_RUNS,
    );
  });
});
