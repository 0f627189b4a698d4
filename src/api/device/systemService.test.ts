import { Appearance, AppState } from "react-native";

import { systemService } from "./systemService";

afterEach(() => {
  jest.restoreAllMocks();
});

describe("addInactiveListener", () => {
  it.each([
    ["background", 1],
    ["inactive", 1],
    ["active", 0],
  ] as const)("on the state %s calls the listener %i times", (state, expectedCallCount) => {
    const addEventListener = jest.spyOn(AppState, "addEventListener");
    const listener = jest.fn();
    systemService.addInactiveListener(listener);

    addEventListener.mock.lastCall?.[1](state);

    expect(listener).toHaveBeenCalledTimes(expectedCallCount);
  });

  it("unsubscribes on cleanup", () => {
    const remove = jest.fn();
    jest.spyOn(AppState, "addEventListener").mockReturnValue({ remove });
    const removeListener = systemService.addInactiveListener(jest.fn());
    removeListener();
    expect(remove).toHaveBeenCalledTimes(1);
  });
});

describe("setTheme", () => {
  it.each([
    ["dark", "dark"],
    ["system", "unspecified"],
  ] as const)("applies %s as the color scheme %s", (theme, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, "setColorScheme").mockImplementation();
    systemService.setTheme(theme);
    expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
  });
});
