import { createContext } from "react";
import type { View } from "react-native";

/** Scrolls the active field of a form into view. Null outside a scrolling form. */
export const RevealFieldContext = createContext<((field: View) => void) | null>(null);
