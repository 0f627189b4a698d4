import type { LengthFormat } from "../../src/utils/units/units";

export const MILLIMETERS: LengthFormat = { units: "mm", inchFormat: "decimal" };
export const DECIMAL_INCHES: LengthFormat = { units: "in", inchFormat: "decimal" };
export const SIXTEENTHS: LengthFormat = { units: "in", inchFormat: "1/16" };
export const THIRTY_SECONDS: LengthFormat = { units: "in", inchFormat: "1/32" };

export const LENGTH_FORMATS = [MILLIMETERS, DECIMAL_INCHES, SIXTEENTHS, THIRTY_SECONDS];
