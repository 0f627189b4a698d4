import { benderSchema } from "../bender/schema";
import { idSchema } from "../id";
import { createNumberSchema } from "../units/numberRule";
import { z } from "../zod";
import {
  ALLOWANCE_RULE,
  ANGLE_RULE,
  isSegmentCountAllowed,
  LENGTH_RULE,
  MAX_MATERIAL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_SEGMENT_COUNT,
  OUTER_DIAMETER_RULE,
  RADIUS_RULE,
  WALL_RULE,
} from "./limits";

export const SCHEMA_VERSION = 1;

export const LENGTH_REFERENCES = ["tangent", "apex", "outside", "inside"] as const;

const straightSchema = z.object({
  id: idSchema,
  type: z.literal("straight"),
  /** The length as typed. `lengthReference` says which points it was measured between. */
  lengthMm: createNumberSchema(LENGTH_RULE),
  lengthReference: z.enum(LENGTH_REFERENCES).default("tangent"),
});

const bendSchema = z.object({
  id: idSchema,
  type: z.literal("bend"),
  radiusMm: createNumberSchema(RADIUS_RULE),
  angleDeg: createNumberSchema(ANGLE_RULE),
  direction: z.enum(["L", "R"]),
});

const segmentSchema = z.discriminatedUnion("type", [straightSchema, bendSchema]);

export type LengthReference = (typeof LENGTH_REFERENCES)[number];
export type Straight = z.infer<typeof straightSchema>;
export type Bend = z.infer<typeof bendSchema>;
export type Segment = z.infer<typeof segmentSchema>;
export type Direction = Bend["direction"];

/** Segments without their ids: all that geometry needs, and what a template emits. */
export type StraightShape = Omit<Straight, "id">;
export type BendShape = Omit<Bend, "id">;
export type SegmentShape = StraightShape | BendShape;

/** Whether the reference is a face of the tube, whose position depends on the outer diameter. */
export function isFaceReference(reference: LengthReference): boolean {
  return reference === "outside" || reference === "inside";
}

export function requiresOuterDiameter(segments: readonly SegmentShape[]): boolean {
  return segments.some(
    (segment) => segment.type === "straight" && isFaceReference(segment.lengthReference),
  );
}

export function isWallAllowed(wallMm: number | null, outerDiameterMm: number | null): boolean {
  return wallMm === null || outerDiameterMm === null || wallMm <= outerDiameterMm / 2;
}

export const projectSchema = z
  .object({
    id: idSchema,
    name: z.string().trim().min(1).max(MAX_NAME_LENGTH),
    material: z
      .string()
      .trim()
      .max(MAX_MATERIAL_LENGTH)
      .transform((material) => material || null)
      .nullable()
      .default(null),
    outerDiameterMm: createNumberSchema(OUTER_DIAMETER_RULE).nullable().default(null),
    wallMm: createNumberSchema(WALL_RULE).nullable().default(null),
    startAllowanceMm: createNumberSchema(ALLOWANCE_RULE),
    endAllowanceMm: createNumberSchema(ALLOWANCE_RULE),
    notes: z.string().max(MAX_NOTES_LENGTH).default(""),
    segments: z
      .array(segmentSchema)
      .refine(
        (segments) => isSegmentCountAllowed(segments.length),
        `has more than ${MAX_SEGMENT_COUNT} segments`,
      ),
    /** Counterclockwise rotation of the picture. It changes no length and no mark. */
    viewRotationDeg: z.number().min(-360).max(360).default(0),
    /** Where the tape is hooked and where bending begins. */
    markOrigin: z.enum(["start", "middle", "end"]).default("start"),
    /** A copy, so that recalibrating or deleting the saved bender moves no mark. */
    bender: benderSchema.nullable().default(null),
    createdAt: z.iso.datetime({ offset: true }),
    updatedAt: z.iso.datetime({ offset: true }),
    schemaVersion: z.literal(SCHEMA_VERSION),
  })
  .refine((project) => isWallAllowed(project.wallMm, project.outerDiameterMm), {
    path: ["wallMm"],
    message: "wall is more than half the outer diameter",
  })
  .refine(
    (project) => project.outerDiameterMm !== null || !requiresOuterDiameter(project.segments),
    {
      path: ["outerDiameterMm"],
      message: "an outside or inside length needs an outer diameter",
    },
  );

export type Project = z.infer<typeof projectSchema>;
export type MarkOrigin = Project["markOrigin"];
