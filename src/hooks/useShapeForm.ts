import { useState } from "react";
import { shallow } from "zustand/shallow";

import { useLengthFormat } from "./useAppStores";
import { useNumberForm, type FormField, type NumberForm } from "./useNumberForm";
import { SEGMENT_FIELDS } from "../utils/editor/segmentFields";
import type { ProjectDetails } from "../utils/project/createProject";
import {
  applyTemplate,
  getDefaultValues,
  type TemplateResult,
} from "../utils/templates/applyTemplate";
import type { Template } from "../utils/templates/template";
import { convertToMm, type Units } from "../utils/units/units";

const DEFAULT_OUTER_DIAMETERS: Record<Units, number> = { mm: 40, in: 1.5 };

interface ShapeForm {
  fieldNames: string[];
  numbers: NumberForm<string, TemplateResult>;
  /** The last valid shape, which stays on the canvas while a value is being typed. */
  drawnResult: TemplateResult | null;
  /** Returns the shape or, after showing what is missing, null. */
  submit(): TemplateResult | null;
}

/** The fields of a template, plus the outer diameter when the shape needs one that is missing. */
export function useShapeForm(template: Template, details: ProjectDetails): ShapeForm {
  const format = useLengthFormat();
  const asksDiameter = template.reference === "outside" && details.outerDiameterMm === null;
  const outerDiameterMm = asksDiameter
    ? convertToMm(DEFAULT_OUTER_DIAMETERS[format.units], format.units)
    : details.outerDiameterMm;
  const defaultValues = getDefaultValues(template, { ...details, outerDiameterMm }, format);

  const fields: Record<string, FormField> = {};
  for (const [name, field] of Object.entries(template.fields)) {
    fields[name] = { ...field, value: defaultValues[name] ?? null };
  }
  if (asksDiameter) {
    fields.outerDiameterMm = { ...SEGMENT_FIELDS.outerDiameterMm, value: outerDiameterMm };
  }
  const fieldNames = Object.keys(fields);

  const numbers = useNumberForm(
    fields,
    (values) =>
      applyTemplate(
        template,
        values,
        { ...details, outerDiameterMm: values.outerDiameterMm ?? outerDiameterMm },
        format,
      ),
    fieldNames[0],
  );

  const [lastValidResult, setLastValidResult] = useState(numbers.output);
  if (numbers.output && !shallow(numbers.output.values, lastValidResult?.values)) {
    setLastValidResult(numbers.output);
  }

  // The default diameter only lets the form open with a drawing. A wrong one resizes the part.
  const [hasVisitedDiameter, setHasVisitedDiameter] = useState(false);
  if (numbers.activeName === "outerDiameterMm" && !hasVisitedDiameter) setHasVisitedDiameter(true);

  function submit(): TemplateResult | null {
    const result = numbers.submit();
    if (!result || !asksDiameter || hasVisitedDiameter) return result;
    numbers.activateField("outerDiameterMm");
    return null;
  }

  return { fieldNames, numbers, drawnResult: numbers.output ?? lastValidResult, submit };
}
