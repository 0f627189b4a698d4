export const STACK_OPTIONS = {
  // Every screen draws its own header.
  headerShown: false,
  // On iOS 26, a one-finger drag on a drawing would otherwise go back.
  fullScreenGestureEnabled: false,
} as const;

export const FORM_OPTIONS = {
  presentation: "fullScreenModal",
  animation: "slide_from_bottom",
} as const;

/** For a `RouteSheet`, which draws its own scrim and panel. */
export const SHEET_OPTIONS = {
  presentation: "transparentModal",
  animation: "fade",
  contentStyle: { backgroundColor: "transparent" },
} as const;
