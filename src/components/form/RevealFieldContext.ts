import { createContext } from "react";
import type { View } from "react-native";

/** Sets the field that a form keeps in view. Null outside a scrolling form. */
export const RevealFieldContext = createContext<((field: View | null) => void) | null>(null);
