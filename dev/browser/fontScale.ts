import { Dimensions } from "react-native";

/** A browser has no system text size. The screenshot script reports one through localStorage. */
export function applyStoredFontScale(): void {
  Dimensions.get("window").fontScale = Number(localStorage.getItem("fontScale") ?? 1);
}
