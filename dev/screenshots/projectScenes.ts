import { typeOnKeypad } from "../automation/preview";
import { GATE_FRAME, GRAB_HANDLE, HANDRAIL, MAIN_HOOP, SHOP_BENDER } from "../sampleLibrary";
import {
  COIL,
  EMPTY_PROJECT,
  LARGEST_PROJECT,
  TOO_SHORT_PROJECT,
  WARNING_PROJECT,
} from "./extremeProjects";
import { createProjectScene, SIXTEENTHS, THIRTY_SECONDS, type Scene } from "./scene";

const EDITOR = createProjectScene(HANDRAIL);
const STEPS = createProjectScene({ ...HANDRAIL, bender: SHOP_BENDER }, "steps");
const MIDDLE_HOOP = { ...MAIN_HOOP, markOrigin: "middle" } as const;
const FULL_STORAGE_SQL =
  "CREATE TRIGGER full BEFORE INSERT ON projects BEGIN SELECT raise(FAIL, 'disk full'); END";
const ROTATE = ["Whole-part actions", /^Rotate view/];

function listNextTaps(tapCount: number): RegExp[] {
  return Array.from({ length: tapCount }, () => /^Next:/);
}

export const PROJECT_SCENES: Record<string, Scene> = {
  editor: { ...EDITOR, steps: [/^Segment 4,/, "Done"] },
  "editor-bend": { ...EDITOR, steps: [/^Segment 4,/] },
  "editor-bend-error": { ...EDITOR, steps: [/^Segment 4,/, (page) => typeOnKeypad(page, "200")] },
  "editor-outside": {
    ...createProjectScene(GRAB_HANDLE),
    settings: SIXTEENTHS,
    steps: [/^Segment 3,/],
  },
  "editor-outside-selected": {
    ...createProjectScene(MAIN_HOOP),
    settings: SIXTEENTHS,
    steps: [/^Segment 3,/, "Done"],
  },
  "editor-diameter-question": {
    ...createProjectScene(EMPTY_PROJECT),
    steps: ["Add straight", "Outside"],
  },
  "editor-empty": createProjectScene(EMPTY_PROJECT),
  "editor-end-gap": createProjectScene(GATE_FRAME),
  "editor-too-short": createProjectScene(TOO_SHORT_PROJECT),
  "editor-200-segments": { ...createProjectScene(COIL), steps: ["Add bend"] },
  "editor-largest": { ...createProjectScene(LARGEST_PROJECT), settings: THIRTY_SECONDS },
  "editor-part-menu": { ...EDITOR, steps: ["Whole-part actions"] },
  "editor-set-radius": { ...EDITOR, steps: ["Whole-part actions", /^Set radius/] },
  "editor-row-menu": {
    ...EDITOR,
    steps: [(page) => page.getByRole("button", { name: /^Segment 2,/ }).click({ delay: 800 })],
  },
  "editor-not-saved": { ...EDITOR, sql: FULL_STORAGE_SQL, steps: ROTATE },
  "editor-not-saved-leaving": { ...EDITOR, sql: FULL_STORAGE_SQL, steps: [...ROTATE, "Back"] },
  export: { ...EDITOR, steps: ["Export"] },
  // An export starts on the next frame, so without frames it stays busy.
  "export-busy": {
    ...EDITOR,
    steps: [
      "Export",
      "Project file, Opens in Bendmark on another phone",
      (page) => page.evaluate("void (requestAnimationFrame = () => 0)"),
      "Save",
    ],
  },
  "export-too-short": { ...createProjectScene(TOO_SHORT_PROJECT), steps: ["Export"] },
  marks: { ...createProjectScene(HANDRAIL, "marks"), steps: [/^B2,/] },
  "marks-middle": { ...createProjectScene(MIDDLE_HOOP, "marks"), settings: SIXTEENTHS },
  "marks-bender": {
    ...createProjectScene({ ...HANDRAIL, bender: SHOP_BENDER }, "marks"),
    benders: [{ ...SHOP_BENDER, markOffsetMm: 21 }],
  },
  "marks-warnings": createProjectScene(WARNING_PROJECT, "marks"),
  "marks-no-bends": createProjectScene(EMPTY_PROJECT, "marks"),
  "marks-too-short": createProjectScene(TOO_SHORT_PROJECT, "marks"),
  "marks-200-segments": { ...createProjectScene(COIL, "marks"), steps: [/^B3,/] },
  "marks-largest": { ...createProjectScene(LARGEST_PROJECT, "marks"), settings: THIRTY_SECONDS },
  "steps-1-cut": STEPS,
  "steps-2-mark": { ...STEPS, steps: listNextTaps(1) },
  "steps-3-bend": { ...STEPS, steps: listNextTaps(3) },
  "steps-4-trim": { ...STEPS, steps: listNextTaps(5) },
  "steps-turn": {
    ...createProjectScene(MIDDLE_HOOP, "steps"),
    settings: SIXTEENTHS,
    steps: listNextTaps(4),
  },
  "steps-warning": { ...createProjectScene(WARNING_PROJECT, "steps"), steps: listNextTaps(2) },
  "steps-largest": { ...createProjectScene(LARGEST_PROJECT, "steps"), settings: THIRTY_SECONDS },
};
