import type { ReactNode } from "react";

import { useSavedBenders } from "../../hooks/useAppStores";
import { areBendersIdentical } from "../../utils/bender/compareBenders";
import type { Bender } from "../../utils/bender/schema";
import { Notice } from "../ui/Notice";

interface Props {
  /** The project's copy. */
  bender: Bender | null;
  onUpdate(savedBender: Bender): void;
}

/** Offers the saved bender's current values when they differ from the project's copy. */
export function BenderUpdateNotice({ bender, onUpdate }: Props): ReactNode {
  const savedBender = useSavedBenders().find(({ id }) => id === bender?.id);
  if (!bender || !savedBender || areBendersIdentical(bender, savedBender)) return null;
  return (
    <Notice
      tone="info"
      text={`“${savedBender.name}” has changed since you chose it. This project still uses its earlier values.`}
      action={{ label: "Use the new values", onPress: () => onUpdate(savedBender) }}
    />
  );
}
