import type { ReactNode } from "react";

import { Card } from "./Card";
import { ListRow, type ListRowProps } from "./ListRow";
import { OverlaySheet } from "./OverlaySheet";

interface Props {
  title: string;
  items: readonly ListRowProps[];
  onClose(): void;
}

/** A menu at the bottom of the screen, in reach of the thumb. Choosing an item closes it. */
export function MenuSheet({ title, items, onClose }: Props): ReactNode {
  function chooseItem(item: ListRowProps): void {
    onClose();
    item.onPress();
  }

  return (
    <OverlaySheet title={title} onClose={onClose}>
      <Card>
        {items.map((item, index) => (
          <ListRow
            key={index}
            {...item}
            accessory={item.isChecked === undefined ? undefined : "radio"}
            onPress={() => chooseItem(item)}
          />
        ))}
      </Card>
    </OverlaySheet>
  );
}
