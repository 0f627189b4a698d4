import { screen } from "expo-router/testing-library";

import { advanceTime, enterText, pressButton } from "./userActions";

const CARD_MENU_LABEL = /^Actions for /;
const SEARCH_TIMEOUT_MS = 300;

/** The names on the visible cards, in list order. */
export function listProjectNames(): string[] {
  return screen
    .queryAllByLabelText(CARD_MENU_LABEL)
    .map((button) => button.props.accessibilityLabel.replace(CARD_MENU_LABEL, ""));
}

export async function searchProjects(text: string): Promise<void> {
  await enterText("Search projects", text);
  await advanceTime(SEARCH_TIMEOUT_MS);
}

export async function chooseProjectAction(projectName: string, action: string): Promise<void> {
  await pressButton(`Actions for ${projectName}`);
  await pressButton(action);
}
