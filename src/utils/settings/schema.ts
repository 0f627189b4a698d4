import { MAX_MATERIAL_LENGTH } from "../project/limits";
import { INCH_FORMATS, UNITS } from "../units/units";
import { z } from "../zod";

export const PROJECT_SORTS = [
  "newest",
  "oldest",
  "nameAscending",
  "nameDescending",
  "shortest",
  "longest",
] as const;

const projectFiltersSchema = z.object({
  material: z.string().max(MAX_MATERIAL_LENGTH).nullable(),
  hasBends: z.boolean(),
  modifiedWithinDays: z.literal([7, 30]).nullable(),
});

export type ProjectSort = (typeof PROJECT_SORTS)[number];
export type ProjectFilters = z.infer<typeof projectFiltersSchema>;

export const NO_FILTERS: ProjectFilters = {
  material: null,
  hasBends: false,
  modifiedWithinDays: null,
};

export const settingsSchema = z.object({
  units: z.enum(UNITS).default("mm"),
  inchFormat: z.enum(INCH_FORMATS).default("decimal"),
  theme: z.enum(["system", "light", "dark"]).default("system"),
  lastSort: z.enum(PROJECT_SORTS).catch("newest"),
  lastFilters: projectFiltersSchema.catch(NO_FILTERS),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
