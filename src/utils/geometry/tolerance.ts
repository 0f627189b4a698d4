/** Lengths that differ by no more than this are equal. */
export const LENGTH_TOLERANCE_MM = 1e-6;
