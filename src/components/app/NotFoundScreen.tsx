import { router } from "expo-router";
import type { ReactNode } from "react";

import { MessageScreen } from "./MessageScreen";

const MESSAGES = {
  project: {
    title: "Project not found",
    text: "It was deleted or replaced, or it cannot be read.",
  },
  route: { title: "Nothing here", text: "This link does not lead to a screen of Bendmark." },
};

export function NotFoundScreen({ subject }: { subject: keyof typeof MESSAGES }): ReactNode {
  return (
    <MessageScreen
      {...MESSAGES[subject]}
      icon="file-question-outline"
      actionLabel="Go to projects"
      onAction={() => router.dismissTo("/")}
    />
  );
}
