const SYMBOL_LABELS: Record<string, string> = {
  ".": "Decimal point",
  " ": "Space",
  "/": "Fraction slash",
  "'": "Feet",
  "-": "Minus",
};

/** The accessibility label of the keypad key that types `character`. */
export function getKeyLabel(character: string): string {
  return SYMBOL_LABELS[character] ?? character;
}
