import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useLengthFormat } from "../../hooks/useAppStores";
import { buildMeasuredPart } from "../../utils/drawing/measuredPart";
import type { Measurement } from "../../utils/drawing/measurementShapes";
import type { TemplateResult } from "../../utils/templates/applyTemplate";
import type { Template } from "../../utils/templates/template";
import { formatNumberWithUnit } from "../../utils/units/numberInput";
import type { LengthFormat } from "../../utils/units/units";
import { Canvas } from "../schematic/Canvas";
import { DrawingView } from "../schematic/DrawingView";
import { DISABLED_OPACITY } from "../theme/tokens";

interface Props {
  template: Template;
  result: TemplateResult | null;
  /** Whether `result` predates the typed values, which are invalid. */
  isOutdated: boolean;
  activeFieldName: string | null;
}

function listMeasurements(
  { template, result, activeFieldName }: Props,
  format: LengthFormat,
): Measurement[] {
  return Object.entries(template.fields).flatMap(([name, { rule }]) => {
    const target = result?.fieldTargets[name];
    const value = result?.values[name];
    if (target === undefined || value === undefined) return [];
    return {
      target,
      text: formatNumberWithUnit(value, rule, format),
      isHighlighted: name === activeFieldName,
    };
  });
}

/** The dimensioned drawing of a template, with the active field's measurement highlighted. */
export function ShapeCanvas(props: Props): ReactNode {
  const measurements = listMeasurements(props, useLengthFormat());
  const { template, result, isOutdated } = props;
  return (
    <Canvas label={`${template.name} with its measurements`}>
      {(size) =>
        result && (
          <View style={[StyleSheet.absoluteFill, isOutdated && { opacity: DISABLED_OPACITY }]}>
            <DrawingView
              drawing={buildMeasuredPart(result.part, result.layout, measurements, size)}
            />
          </View>
        )
      }
    </Canvas>
  );
}
