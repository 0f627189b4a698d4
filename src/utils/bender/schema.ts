import { idSchema } from "../id";
import { OUTER_DIAMETER_RULE, RADIUS_RULE } from "../project/limits";
import { createNumberSchema } from "../units/numberRule";
import { z } from "../zod";
import {
  ARC_LENGTH_FACTOR_RULE,
  MARK_OFFSET_RULE,
  MAX_BENDER_NAME_LENGTH,
  MIN_STRAIGHT_RULE,
  SPRINGBACK_OFFSET_RULE,
  SPRINGBACK_RATIO_RULE,
} from "./limits";

/** Each default is the neutral value, which corrects nothing. */
const correctionsSchema = z.object({
  /** Whether the machine lines up on the start of the bend or on its corner. */
  markType: z.enum(["tangent", "apex"]).default("tangent"),
  /** Positive when the bend starts past the mark, in the feed direction. */
  markOffsetMm: createNumberSchema(MARK_OFFSET_RULE).default(0),
  /** The tube that a bend consumes, divided by its centerline arc. */
  arcLengthFactor: createNumberSchema(ARC_LENGTH_FACTOR_RULE).default(1),
  springbackRatio: createNumberSchema(SPRINGBACK_RATIO_RULE).default(0),
  springbackOffsetDeg: createNumberSchema(SPRINGBACK_OFFSET_RULE).default(0),
  minGripMm: createNumberSchema(MIN_STRAIGHT_RULE).default(0),
  minTailMm: createNumberSchema(MIN_STRAIGHT_RULE).default(0),
});

/** One die with one tube. */
export const benderSchema = z.object({
  id: idSchema,
  name: z.string().trim().min(1).max(MAX_BENDER_NAME_LENGTH),
  outerDiameterMm: createNumberSchema(OUTER_DIAMETER_RULE),
  radiusMm: createNumberSchema(RADIUS_RULE),
  ...correctionsSchema.shape,
});

export const NEUTRAL_CORRECTIONS = correctionsSchema.parse({});

export type Bender = z.infer<typeof benderSchema>;
