import type { ReactNode } from "react";

import { MarkOffsetPicture } from "./MarkOffsetPicture";
import { MarkTypeChoice } from "./MarkTypeChoice";
import type { BenderChoices, BenderForm } from "../../hooks/useBenderForm";
import { MAX_BENDER_NAME_LENGTH } from "../../utils/bender/limits";
import { FieldGroup } from "../form/FieldGroup";
import { NameInput } from "../form/NameInput";
import { Section } from "../ui/Section";
import { SegmentedControl, type SegmentedOption } from "../ui/SegmentedControl";

const BEND_START_OPTIONS: readonly SegmentedOption<BenderChoices["bendStart"]>[] = [
  { value: "before", label: "Before the mark" },
  { value: "after", label: "After the mark" },
];

export function BenderFields({ form }: { form: BenderForm }): ReactNode {
  const { numbers, markType, bendStart, updateChoices } = form;
  return (
    <>
      <NameInput
        field={form.name}
        maxLength={MAX_BENDER_NAME_LENGTH}
        placeholder="Required"
        onFocus={() => numbers.activateField(null)}
      />
      <FieldGroup
        fields={[numbers.getField("outerDiameterMm"), numbers.getField("radiusMm")]}
        help="A bender is one die with one tube. The radius is usually stamped on the die as CLR."
      />
      <MarkTypeChoice value={markType} onChange={(value) => updateChoices({ markType: value })} />
      <Section title="The bend starts">
        <MarkOffsetPicture bendStart={bendStart} />
        <SegmentedControl
          label="The bend starts"
          options={BEND_START_OPTIONS}
          value={bendStart}
          onChange={(value) => updateChoices({ bendStart: value })}
        />
        <FieldGroup
          fields={[numbers.getField("markOffsetMm")]}
          help={
            markType === "apex"
              ? "How far the corner lands from your mark, seen from the clamped end. Usually 0 on a hand bender."
              : "From your mark to where the tube really starts to curve, seen from the clamped end."
          }
        />
      </Section>
      <Section title="Stretch">
        <FieldGroup
          fields={[numbers.getField("arcLengthFactor")]}
          help="Tube stretches as it bends. At 0.96, a bend uses 4% less tube than its centerline arc. 1 is no stretch."
        />
      </Section>
      <Section title="Springback">
        <FieldGroup
          fields={[numbers.getField("springbackOffsetDeg"), numbers.getField("springbackRatio")]}
          help="How far to overbend. With 1.5° and 5%, you bend to 96° to get 90°."
        />
      </Section>
      <Section title="Straight tube the machine needs">
        <FieldGroup
          fields={[numbers.getField("minGripMm"), numbers.getField("minTailMm")]}
          help="The grip is held by the clamp before each bend. The tail rests on the follower after the last one. You get a warning when a part has less."
        />
      </Section>
    </>
  );
}
