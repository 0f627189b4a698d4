import { applyKey, getKeypadLayout } from "./numberEntry";
import { DECIMAL_INCHES, MILLIMETERS } from "../../../test/builders/lengthFormats";
import { SPRINGBACK_OFFSET_RULE } from "../bender/limits";
import { ANGLE_RULE, LENGTH_RULE } from "../project/limits";

describe("applyKey", () => {
  it("replaces a selected text", () => {
    expect(applyKey({ text: "100", isSelected: true }, { kind: "text", text: "2" })).toBe("2");
  });

  it("appends to an unselected text", () => {
    expect(applyKey({ text: "10", isSelected: false }, { kind: "text", text: "2" })).toBe("102");
  });

  it("deletes the last character on backspace", () => {
    expect(applyKey({ text: "102", isSelected: false }, { kind: "backspace" })).toBe("10");
  });

  it("deletes a selected text on backspace", () => {
    expect(applyKey({ text: "102", isSelected: true }, { kind: "backspace" })).toBe("");
  });

  it("deletes the whole text on clear", () => {
    expect(applyKey({ text: "102", isSelected: false }, { kind: "clear" })).toBe("");
  });
});

describe("getKeypadLayout", () => {
  it("offers fraction keys only for a length in inches", () => {
    expect(getKeypadLayout(LENGTH_RULE, DECIMAL_INCHES)).toBe("inch");
    expect(getKeypadLayout(LENGTH_RULE, MILLIMETERS)).toBe("decimal");
    expect(getKeypadLayout(ANGLE_RULE, DECIMAL_INCHES)).toBe("decimal");
  });

  it("offers a minus key when the rule allows negative values", () => {
    expect(getKeypadLayout(SPRINGBACK_OFFSET_RULE, MILLIMETERS)).toBe("signed");
  });
});
