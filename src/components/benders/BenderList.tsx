import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { DeleteBenderDialog } from "./DeleteBenderDialog";
import { MarkOffsetPicture } from "./MarkOffsetPicture";
import type { StoredRecord } from "../../api/database/storedRecord";
import { useLengthFormat, useLibrary, useLibraryActions } from "../../hooks/useAppStores";
import { describeDie } from "../../utils/bender/describeBender";
import type { Bender } from "../../utils/bender/schema";
import { HelpText } from "../form/HelpText";
import { Card } from "../ui/Card";
import { EmptyState } from "../ui/EmptyState";
import { ListRow } from "../ui/ListRow";
import { ScrollColumn } from "../ui/ScrollColumn";

function BenderRow({
  record: { id, name, value: bender },
}: {
  record: StoredRecord<Bender>;
}): ReactNode {
  const format = useLengthFormat();
  const { deleteBender } = useLibraryActions();
  const [isDeleting, setIsDeleting] = useState(false);
  if (bender) {
    return (
      <ListRow
        title={name}
        detail={describeDie(bender, format)}
        icon="wrench-outline"
        accessory="chevron"
        onPress={() => router.navigate({ pathname: "/benders/edit", params: { benderId: id } })}
      />
    );
  }
  return (
    <>
      <ListRow
        title={name}
        detail="Damaged: this bender cannot be read"
        icon="file-alert-outline"
        isDestructive
        onPress={() => setIsDeleting(true)}
      />
      {isDeleting && (
        <DeleteBenderDialog
          name={name}
          onDelete={() => deleteBender(id)}
          onDismiss={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}

export function BenderList(): ReactNode {
  const records = useLibrary((library) => library.benders);
  if (records.length === 0) {
    return (
      <EmptyState
        illustration={<MarkOffsetPicture bendStart="after" />}
        title="No benders yet"
        text="A real bender starts away from the mark, stretches the tube and lets it spring back. One test bend corrects your marks for all three."
      />
    );
  }
  return (
    <ScrollColumn>
      <Card>
        {records.map((record) => (
          <BenderRow key={record.id} record={record} />
        ))}
      </Card>
      <HelpText text="Choose a bender in New project or Project details. Changing or deleting one here moves no mark of an existing project." />
    </ScrollColumn>
  );
}
