import { useState, type ReactNode } from "react";

import { useLengthFormat, useSavedBenders } from "../../hooks/useAppStores";
import { describeDie } from "../../utils/bender/describeBender";
import type { Bender } from "../../utils/bender/schema";
import { BenderUpdateNotice } from "../benders/BenderUpdateNotice";
import { Card } from "../ui/Card";
import { ListRow } from "../ui/ListRow";
import { MenuSheet } from "../ui/MenuSheet";

const NO_BENDER = { title: "No bender", detail: "Centerline marks, with no corrections" };

interface Props {
  bender: Bender | null;
  onChange(bender: Bender | null): void;
  /** A further row of the card. */
  children?: ReactNode;
}

/** Hidden until the user has a bender, so that the form is no busier without one. */
export function BenderField({ bender, onChange, children }: Props): ReactNode {
  const format = useLengthFormat();
  const savedBenders = useSavedBenders();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [initialBender] = useState(bender);
  // The project's own copy stands for its saved bender, which may be changed or deleted by now.
  const options = initialBender
    ? [initialBender, ...savedBenders.filter(({ id }) => id !== initialBender.id)]
    : savedBenders;
  if (options.length === 0) return null;

  const describeOption = (option: Bender | null): typeof NO_BENDER =>
    option ? { title: option.name, detail: describeDie(option, format) } : NO_BENDER;
  return (
    <>
      <Card>
        <ListRow
          {...describeOption(bender)}
          icon="wrench-outline"
          accessory="chevron"
          onPress={() => setIsMenuOpen(true)}
        />
        {children}
      </Card>
      <BenderUpdateNotice bender={bender} onUpdate={onChange} />
      {isMenuOpen && (
        <MenuSheet
          title="Bender"
          onClose={() => setIsMenuOpen(false)}
          items={[null, ...options].map((option) => ({
            ...describeOption(option),
            isChecked: option?.id === bender?.id,
            onPress: () => onChange(option),
          }))}
        />
      )}
    </>
  );
}
