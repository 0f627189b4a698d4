import { act, fireEvent, screen, within } from "expo-router/testing-library";

import { getKeyLabel } from "../../dev/automation/keyLabels";

export type TestElement = ReturnType<typeof screen.getByRole>;

const FRAME_DURATION_MS = 16;

let tapCount = 0;

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function advanceFrame(): Promise<void> {
  await advanceTime(FRAME_DURATION_MS);
}

/** Returns the number of taps that `performActions` makes, keypad keys included. */
export async function countTaps(performActions: () => Promise<void>): Promise<number> {
  const initialTapCount = tapCount;
  await performActions();
  return tapCount - initialTapCount;
}

export async function pressElement(element: TestElement): Promise<void> {
  tapCount += 1;
  fireEvent.press(element);
  await advanceFrame();
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await pressElement(screen.getByRole("button", { name }));
}

export async function longPressButton(name: string | RegExp): Promise<void> {
  fireEvent(screen.getByRole("button", { name }), "longPress");
  await advanceFrame();
}

export async function pressDialogButton(dialogTitle: string, name: string): Promise<void> {
  await pressElement(within(screen.getByLabelText(dialogTitle)).getByRole("button", { name }));
}

export async function chooseOption(name: string): Promise<void> {
  await pressElement(screen.getByRole("radio", { name }));
}

export async function openTab(name: "Projects" | "Settings"): Promise<void> {
  await pressElement(screen.getByRole("tab", { name }));
}

/** Types `text` on the app's keypad, one tap for each character. */
export async function pressKeys(text: string): Promise<void> {
  for (const character of text) {
    const keypad = within(screen.getByLabelText("Keypad"));
    await pressElement(keypad.getByLabelText(getKeyLabel(character)));
  }
}

/** Taps the number field `label` and types `text` over its value. */
export async function enterNumber(label: string, text: string): Promise<void> {
  await pressElement(screen.getByLabelText(label));
  await pressKeys(text);
}

/** Replaces the text of the field `label`, as the system keyboard or a paste does. */
export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceFrame();
}
