import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { Barlow_400Regular } from "@expo-google-fonts/barlow/400Regular";
import { Barlow_500Medium } from "@expo-google-fonts/barlow/500Medium";
import { Barlow_600SemiBold } from "@expo-google-fonts/barlow/600SemiBold";
import { Barlow_700Bold } from "@expo-google-fonts/barlow/700Bold";
import { BarlowSemiCondensed_500Medium } from "@expo-google-fonts/barlow-semi-condensed/500Medium";
import { BarlowSemiCondensed_600SemiBold } from "@expo-google-fonts/barlow-semi-condensed/600SemiBold";
import { useWindowDimensions, type TextStyle } from "react-native";

const TEXT_FONTS = {
  Barlow_400Regular,
  Barlow_500Medium,
  Barlow_600SemiBold,
  Barlow_700Bold,
  BarlowSemiCondensed_500Medium,
  BarlowSemiCondensed_600SemiBold,
};

export const FONT_ASSETS = { ...TEXT_FONTS, ...MaterialCommunityIcons.font };

/** The largest system text size that the layouts are built for. */
export const MAX_FONT_SCALE = 1.3;

export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

interface FontStyle extends Pick<TextStyle, "fontVariant"> {
  fontFamily: keyof typeof TEXT_FONTS;
  fontSize: number;
  lineHeight: number;
}

function createTextStyle(fontFamily: FontStyle["fontFamily"], fontSize: number): FontStyle {
  return { fontFamily, fontSize, lineHeight: Math.round(fontSize * 1.3) };
}

export function createNumberStyle(fontSize: number): FontStyle {
  return {
    fontFamily: "BarlowSemiCondensed_600SemiBold",
    fontSize,
    lineHeight: Math.round(fontSize * 1.2),
    fontVariant: ["tabular-nums"],
  };
}

export const TYPOGRAPHY = {
  title: createTextStyle("Barlow_700Bold", 32),
  display: createTextStyle("Barlow_600SemiBold", 24),
  heading: createTextStyle("Barlow_600SemiBold", 20),
  subheading: createTextStyle("Barlow_600SemiBold", 18),
  input: createTextStyle("Barlow_500Medium", 18),
  key: createTextStyle("Barlow_500Medium", 24),
  body: createTextStyle("Barlow_400Regular", 16),
  bodyStrong: createTextStyle("Barlow_600SemiBold", 16),
  secondary: createTextStyle("Barlow_400Regular", 14),
  secondaryStrong: createTextStyle("Barlow_600SemiBold", 14),
  caption: createTextStyle("Barlow_400Regular", 12.5),
  captionStrong: createTextStyle("Barlow_600SemiBold", 12.5),
  number: createNumberStyle(20),
  numberLight: { ...createNumberStyle(20), fontFamily: "BarlowSemiCondensed_500Medium" },
} satisfies Record<string, FontStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
