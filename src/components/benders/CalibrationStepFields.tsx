import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MarkTypeChoice } from "./MarkTypeChoice";
import type { CalibrationFlow } from "../../hooks/useCalibration";
import { useWindowClass } from "../../hooks/useWindowClass";
import type { CalibrationStep } from "../../utils/bender/calibrationSteps";
import { MAX_BENDER_NAME_LENGTH } from "../../utils/bender/limits";
import { buildTestBendIllustration } from "../../utils/drawing/benderIllustrations";
import { FieldGroup } from "../form/FieldGroup";
import { NameInput } from "../form/NameInput";
import { Canvas } from "../schematic/Canvas";
import { DrawingView } from "../schematic/DrawingView";
import { SPACING } from "../theme/tokens";
import { AppText } from "../ui/AppText";

export function CalibrationStepFields({
  step,
  flow,
}: {
  step: CalibrationStep;
  flow: CalibrationFlow;
}): ReactNode {
  const { isShort, isLandscapePhone } = useWindowClass();
  const { numbers } = flow;
  const isDieStep = step.view === "die";
  const fields = step.fieldNames.map((name) => ({
    ...numbers.getField(name),
    submit: () => numbers.keypad?.goToNext(),
  }));
  return (
    <>
      <AppText role="heading" variant="display">
        {step.title}
      </AppText>
      <AppText color="onSurfaceVariant">{step.instructions}</AppText>
      {isDieStep && (
        <NameInput
          field={flow.name}
          maxLength={MAX_BENDER_NAME_LENGTH}
          placeholder="Required"
          onFocus={() => numbers.activateField(null)}
        />
      )}
      <View style={[styles.measurements, isLandscapePhone && styles.fieldsFirst]}>
        <Canvas
          label={`Drawing of what to measure: ${step.title}`}
          cardHeight={isShort ? 160 : 200}
        >
          {(size) => (
            <DrawingView drawing={buildTestBendIllustration(step.view, numbers.activeName, size)} />
          )}
        </Canvas>
        <FieldGroup fields={fields} />
      </View>
      {isDieStep && <MarkTypeChoice value={flow.markType} onChange={flow.setMarkType} />}
    </>
  );
}

const styles = StyleSheet.create({
  measurements: { gap: SPACING.md },
  fieldsFirst: { flexDirection: "column-reverse" },
});
