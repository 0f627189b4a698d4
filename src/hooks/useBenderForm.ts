import { useState } from "react";
import { shallow } from "zustand/shallow";

import type { NumberFieldDefinition } from "./numberField";
import { useNameField, type NameField } from "./useNameField";
import { useNumberForm, type NumberForm } from "./useNumberForm";
import { getBendStart, type BendStart } from "../utils/bender/corrections";
import {
  ARC_LENGTH_FACTOR_RULE,
  MARK_OFFSET_RULE,
  MIN_STRAIGHT_RULE,
  SPRINGBACK_OFFSET_RULE,
  SPRINGBACK_RATIO_RULE,
} from "../utils/bender/limits";
import { NEUTRAL_CORRECTIONS, type Bender } from "../utils/bender/schema";
import { OUTER_DIAMETER_RULE, RADIUS_RULE } from "../utils/project/limits";
import { createSuccess } from "../utils/result";
import type { NumberRule } from "../utils/units/numberRule";

/** The sign of the mark offset is a separate choice. */
const MARK_DISTANCE_RULE: NumberRule = { ...MARK_OFFSET_RULE, min: 0 };

type BenderNumbers = Omit<Bender, "id" | "name" | "markType">;

export interface BenderChoices {
  markType: Bender["markType"];
  bendStart: BendStart;
}

export interface BenderForm extends BenderChoices {
  name: NameField;
  numbers: NumberForm<keyof BenderNumbers, BenderNumbers>;
  isDirty: boolean;
  updateChoices(changes: Partial<BenderChoices>): void;
  /** Returns the values or, after showing the errors, null. */
  submit(): Omit<Bender, "id"> | null;
}

export function createDieFields(
  bender: Bender | null,
): Record<"outerDiameterMm" | "radiusMm", NumberFieldDefinition> {
  return {
    outerDiameterMm: {
      label: "Tube outer diameter",
      rule: OUTER_DIAMETER_RULE,
      value: bender?.outerDiameterMm ?? null,
    },
    radiusMm: {
      label: "Die centerline radius",
      rule: RADIUS_RULE,
      value: bender?.radiusMm ?? null,
    },
  };
}

/** The state of the bender form. `bender` is null for a new one. */
export function useBenderForm(bender: Bender | null): BenderForm {
  const name = useNameField(bender?.name ?? "");
  const current = bender ?? NEUTRAL_CORRECTIONS;
  const initialChoices: BenderChoices = {
    markType: current.markType,
    bendStart: getBendStart(current.markOffsetMm),
  };
  const [choices, setChoices] = useState(initialChoices);
  const numbers = useNumberForm(
    {
      ...createDieFields(bender),
      markOffsetMm: {
        label: "Mark offset",
        rule: MARK_DISTANCE_RULE,
        value: Math.abs(current.markOffsetMm),
      },
      arcLengthFactor: {
        label: "Stretch factor",
        rule: ARC_LENGTH_FACTOR_RULE,
        value: current.arcLengthFactor,
      },
      springbackOffsetDeg: {
        label: "On every bend",
        rule: SPRINGBACK_OFFSET_RULE,
        value: current.springbackOffsetDeg,
      },
      springbackRatio: {
        label: "Share of the angle",
        rule: SPRINGBACK_RATIO_RULE,
        value: current.springbackRatio,
      },
      minGripMm: { label: "Shortest grip", rule: MIN_STRAIGHT_RULE, value: current.minGripMm },
      minTailMm: { label: "Shortest tail", rule: MIN_STRAIGHT_RULE, value: current.minTailMm },
    },
    (values: BenderNumbers) => createSuccess(values),
  );

  function submit(): Omit<Bender, "id"> | null {
    const validName = name.submit();
    if (validName === null) return null;
    const values = numbers.submit();
    if (!values) return null;
    const markOffsetMm =
      choices.bendStart === "before" ? 0 - values.markOffsetMm : values.markOffsetMm;
    return { ...values, name: validName, markType: choices.markType, markOffsetMm };
  }

  return {
    ...choices,
    name,
    numbers,
    isDirty: name.isDirty || numbers.isDirty || !shallow(choices, initialChoices),
    updateChoices: (changes) => setChoices({ ...choices, ...changes }),
    submit,
  };
}
