import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { BenderFields } from "./BenderFields";
import { DeleteBenderDialog } from "./DeleteBenderDialog";
import { goBack } from "../../hooks/goBack";
import { useLibraryActions } from "../../hooks/useAppStores";
import { useBenderForm } from "../../hooks/useBenderForm";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useServices } from "../../hooks/useServices";
import type { Bender } from "../../utils/bender/schema";
import { DiscardDialog } from "../form/DiscardDialog";
import { FormScreen } from "../form/FormScreen";
import { ActionButton } from "../ui/ActionButton";
import { IconAction } from "../ui/IconAction";
import { ScreenHeader } from "../ui/ScreenHeader";

/** The form for a bender's values. `bender` is null for a new one. */
export function BenderEditor({ bender }: { bender: Bender | null }): ReactNode {
  const { generateId } = useServices();
  const { saveBender, deleteBender } = useLibraryActions();
  const form = useBenderForm(bender);
  const guard = useDiscardGuard(form.isDirty);
  const [isDeleting, setIsDeleting] = useState(false);

  function submit(): void {
    const values = form.submit();
    if (values) {
      guard.saveAndLeave(() => saveBender({ ...values, id: bender?.id ?? generateId() }), goBack);
    }
  }

  const header = (
    <ScreenHeader title={bender ? "Edit bender" : "New bender"}>
      {bender && (
        <IconAction
          icon="trash-can-outline"
          label="Delete bender"
          color="error"
          onPress={() => setIsDeleting(true)}
        />
      )}
    </ScreenHeader>
  );
  const actions = (
    <>
      {bender && (
        <ActionButton
          fillsRow
          label="Recalibrate"
          tone="tonal"
          onPress={() =>
            router.replace({ pathname: "/benders/calibrate", params: { benderId: bender.id } })
          }
        />
      )}
      <ActionButton fillsRow label="Save bender" onPress={submit} />
    </>
  );
  return (
    <FormScreen header={header} numbers={form.numbers} actions={actions}>
      <BenderFields form={form} />
      <DiscardDialog guard={guard} />
      {bender && isDeleting && (
        <DeleteBenderDialog
          name={bender.name}
          onDelete={() => guard.saveAndLeave(() => deleteBender(bender.id), goBack)}
          onDismiss={() => setIsDeleting(false)}
        />
      )}
    </FormScreen>
  );
}
