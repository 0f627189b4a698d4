import type { ReactNode } from "react";

import { ActionButton } from "../ui/ActionButton";
import { EmptyState, type EmptyStateProps } from "../ui/EmptyState";
import { ScreenFrame } from "../ui/ScreenFrame";

interface Props extends Pick<EmptyStateProps, "icon" | "title" | "text"> {
  actionLabel: string;
  onAction(): void;
}

/** A whole screen that explains a failure and offers the way on. */
export function MessageScreen({ actionLabel, onAction, ...message }: Props): ReactNode {
  return (
    <ScreenFrame>
      <EmptyState {...message}>
        <ActionButton label={actionLabel} onPress={onAction} />
      </EmptyState>
    </ScreenFrame>
  );
}
