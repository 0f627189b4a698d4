/** Maps the quotes, dashes, fractions and spaces that phones and documents produce to ASCII. */
export function normalizeTypography(text: string): string {
  return (
    text
      // The spaces keep "4½" from becoming "41/2", and "½3" from becoming "1/23".
      .replace(/[¼-¾⅐-⅞]/g, (fraction) => ` ${fraction.normalize("NFKD")} `)
      .replace(/[⁄∕]/g, "/")
      .replace(/[‐‑–—−]/g, "-")
      .replace(/[‘’′]/g, "'")
      .replace(/[“”″]|''/g, '"')
      .replace(/\s+/g, " ")
      .trim()
  );
}
