import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { computeSampleLayout } from "../../utils/templates/applyTemplate";
import type { Template } from "../../utils/templates/template";
import { TEMPLATES } from "../../utils/templates/templates";
import { Thumbnail } from "../schematic/Thumbnail";
import { createStyleHook } from "../theme/theme";
import { RADII, SPACING } from "../theme/tokens";
import { AppText } from "../ui/AppText";
import { Section } from "../ui/Section";
import { Touchable } from "../ui/Touchable";

const RING_WIDTH = 3;

const OPTIONS = [
  { name: "Empty", template: null, layout: null },
  ...TEMPLATES.map((template) => ({
    name: template.name,
    template,
    layout: computeSampleLayout(template),
  })),
];

interface Props {
  /** Null for an empty project. */
  value: Template | null;
  onChange(template: Template | null): void;
}

export const TemplatePicker = memo(function TemplatePicker({ value, onChange }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Section title="Start from">
      <View role="radiogroup" aria-label="Start from" style={styles.grid}>
        {OPTIONS.map(({ name, template, layout }) => {
          const isChecked = template === value;
          return (
            <Touchable
              key={name}
              role="radio"
              label={name}
              aria-checked={isChecked}
              onPress={() => onChange(template)}
              style={styles.option}
            >
              <View style={[styles.ring, isChecked && styles.checkedRing]}>
                <View style={styles.tile}>
                  <Thumbnail layout={layout} emptyIcon="plus" width={72} height={60} />
                </View>
              </View>
              <AppText
                variant={isChecked ? "secondaryStrong" : "secondary"}
                color={isChecked ? "onSurface" : "onSurfaceVariant"}
              >
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
});

const useStyles = createStyleHook((colors) => ({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: SPACING.xs,
    marginHorizontal: -SPACING.xs,
  },
  option: { width: "25%", alignItems: "center", paddingHorizontal: SPACING.xs - RING_WIDTH },
  ring: { alignSelf: "stretch", padding: RING_WIDTH, borderRadius: RADII.field + RING_WIDTH },
  checkedRing: { backgroundColor: colors.selection },
  tile: { alignItems: "center", borderRadius: RADII.field, backgroundColor: colors.canvas },
}));
