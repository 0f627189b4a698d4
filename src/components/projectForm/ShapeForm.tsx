import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { ShapeCanvas } from "./ShapeCanvas";
import { ShapeSummary } from "./ShapeSummary";
import { useBackButton } from "../../hooks/useBackButton";
import { useShapeForm } from "../../hooks/useShapeForm";
import { useWindowClass } from "../../hooks/useWindowClass";
import type { ProjectContent, ProjectDetails } from "../../utils/project/createProject";
import type { Template } from "../../utils/templates/template";
import { FieldRow } from "../form/FieldRow";
import { Keypad } from "../form/Keypad";
import { SPACING } from "../theme/tokens";
import { ActionButton } from "../ui/ActionButton";
import { ScreenFrame } from "../ui/ScreenFrame";
import { ScreenHeader } from "../ui/ScreenHeader";
import { Sheet } from "../ui/Sheet";
import { SplitLayout } from "../ui/SplitLayout";

const MAX_FIELDS_PER_ROW = 3;
const SUBTITLES = { outside: "Outside measurements", centerline: "Centerline measurements" };

interface Props {
  template: Template;
  details: ProjectDetails;
  onBack(): void;
  onCreate(content: ProjectContent): void;
}

/** The size form of every shape template. */
export function ShapeForm({ template, details, onBack, onCreate }: Props): ReactNode {
  const { fieldNames, numbers, drawnResult, submit } = useShapeForm(template, details);
  const fields = fieldNames.map(numbers.getField);
  const firstRowLength =
    fields.length > MAX_FIELDS_PER_ROW ? Math.ceil(fields.length / 2) : fields.length;
  // Under the keypad of a short window, the button would leave no room for the drawing.
  const isButtonInHeader = useWindowClass().isShort && numbers.keypad !== null;
  useBackButton(onBack);

  function createProject(): void {
    const result = submit();
    if (result) onCreate(result.part);
  }

  const drawingPane = (
    <>
      <ScreenHeader
        title={`${template.name} size`}
        subtitle={SUBTITLES[template.reference]}
        onExit={onBack}
      >
        {isButtonInHeader && (
          <ActionButton
            label="Create project"
            size="small"
            onPress={createProject}
            style={styles.headerButton}
          />
        )}
      </ScreenHeader>
      <ShapeCanvas
        template={template}
        result={drawnResult}
        isOutdated={numbers.output === null}
        activeFieldName={numbers.activeName}
      />
      <ShapeSummary
        result={numbers.output}
        asksDiameter={numbers.activeName === "outerDiameterMm"}
        error={fields.find((field) => field.error !== null)?.error ?? null}
      />
    </>
  );
  const controlPane = (
    <Sheet>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="always"
        style={styles.fields}
        contentContainerStyle={styles.rows}
      >
        <FieldRow fields={fields.slice(0, firstRowLength)} />
        {fields.length > firstRowLength && <FieldRow fields={fields.slice(firstRowLength)} />}
      </ScrollView>
      {numbers.keypad && <Keypad {...numbers.keypad} hasPrimaryKey={false} />}
      {!isButtonInHeader && (
        <ActionButton
          label="Create project"
          icon="check"
          onPress={createProject}
          style={styles.sheetButton}
        />
      )}
    </Sheet>
  );
  return (
    <ScreenFrame>
      <SplitLayout drawingPane={drawingPane} controlPane={controlPane} controlHeight="content" />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fields: { flexGrow: 0, marginBottom: 6 },
  rows: { gap: SPACING.sm },
  headerButton: { marginRight: SPACING.sm },
  sheetButton: { marginTop: 6 },
});
