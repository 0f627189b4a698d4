import { useWindowDimensions } from "react-native";

const MIN_WIDE_WIDTH = 600;
const MIN_TALL_HEIGHT = 720;

interface WindowClass {
  /** A tablet, or a phone in landscape: a drawing fits beside its controls. */
  isWide: boolean;
  /** Too low for a drawing above a keypad at full spacing. */
  isShort: boolean;
  isLandscapePhone: boolean;
}

export function useWindowClass(): WindowClass {
  const { width, height } = useWindowDimensions();
  const isWide = width >= MIN_WIDE_WIDTH;
  const isShort = height < MIN_TALL_HEIGHT;
  return { isWide, isShort, isLandscapePhone: isWide && isShort };
}
