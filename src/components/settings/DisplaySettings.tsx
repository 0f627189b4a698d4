import type { ReactNode } from "react";

import { useSettings } from "../../hooks/useAppStores";
import type { Settings } from "../../utils/settings/schema";
import type { InchFormat, Units } from "../../utils/units/units";
import { Section } from "../ui/Section";
import { SegmentedControl, type SegmentedOption } from "../ui/SegmentedControl";

const UNIT_OPTIONS: readonly SegmentedOption<Units>[] = [
  { value: "mm", label: "Millimeters" },
  { value: "in", label: "Inches" },
];
const INCH_FORMAT_OPTIONS: readonly SegmentedOption<InchFormat>[] = [
  { value: "decimal", label: "Decimal" },
  { value: "1/16", label: "1/16" },
  { value: "1/32", label: "1/32" },
];
const THEME_OPTIONS: readonly SegmentedOption<Settings["theme"]>[] = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
];

export function DisplaySettings(): ReactNode {
  const { updateSettings, ...settings } = useSettings((state) => state);
  return (
    <>
      <Section title="Units">
        <SegmentedControl
          label="Units"
          options={UNIT_OPTIONS}
          value={settings.units}
          onChange={(units) => updateSettings({ units })}
        />
        {settings.units === "in" && (
          <SegmentedControl
            label="Inch display"
            options={INCH_FORMAT_OPTIONS}
            value={settings.inchFormat}
            onChange={(inchFormat) => updateSettings({ inchFormat })}
          />
        )}
      </Section>
      <Section title="Theme">
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          value={settings.theme}
          onChange={(theme) => updateSettings({ theme })}
        />
      </Section>
    </>
  );
}
