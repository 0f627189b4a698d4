import type { ReactNode } from "react";

import type { Bender } from "../../utils/bender/schema";
import { HelpText } from "../form/HelpText";
import { Section } from "../ui/Section";
import { SegmentedControl, type SegmentedOption } from "../ui/SegmentedControl";

type MarkType = Bender["markType"];

const TITLE = "You line the mark up with";

const OPTIONS: readonly SegmentedOption<MarkType>[] = [
  { value: "tangent", label: "A fixed point" },
  { value: "apex", label: "The angle scale" },
];

const HELP_TEXTS: Record<MarkType, string> = {
  tangent:
    "The same point for every angle, such as the edge of the die. Most benders work this way.",
  apex: "A point that depends on the angle, as on a hand tube bender marked 0, 45 and 90.",
};

export function MarkTypeChoice({
  value,
  onChange,
}: {
  value: MarkType;
  onChange(markType: MarkType): void;
}): ReactNode {
  return (
    <Section title={TITLE}>
      <SegmentedControl label={TITLE} options={OPTIONS} value={value} onChange={onChange} />
      <HelpText text={HELP_TEXTS[value]} />
    </Section>
  );
}
