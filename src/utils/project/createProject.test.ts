import { createProject, duplicateProject, EMPTY_PROJECT_DETAILS } from "./createProject";
import { projectSchema } from "./schema";
import { createStraight } from "./segmentShapes";
import {
  buildBender,
  buildElbowProject,
  buildProject,
  generateTestId,
} from "../../../test/builders/project";

const NOW = "2027-03-04T05:06:07.000Z";

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
});

afterEach(() => {
  jest.useRealTimers();
});

describe("createProject", () => {
  it("creates a valid project from a name alone", () => {
    const project = createProject({ ...EMPTY_PROJECT_DETAILS, name: "Hoop" }, generateTestId);
    expect(projectSchema.parse(project)).toEqual(project);
  });

  it("gives each use of one segment shape its own id", () => {
    const leg = createStraight(100, "tangent");
    const { segments } = createProject(
      { ...EMPTY_PROJECT_DETAILS, segments: [leg, leg] },
      generateTestId,
    );
    expect(new Set(segments.map(({ id }) => id)).size).toBe(2);
  });
});

describe("duplicateProject", () => {
  it("changes only the name, the ids and the timestamps", () => {
    const original = buildElbowProject({
      bender: buildBender(),
      markOrigin: "end",
      viewRotationDeg: 90,
    });
    expect(duplicateProject(original, generateTestId)).toEqual({
      ...original,
      id: expect.any(String),
      name: "Frame A (copy)",
      segments: original.segments.map((segment) => ({ ...segment, id: expect.any(String) })),
      createdAt: NOW,
      updatedAt: NOW,
    });
  });

  it("shares no id with the original", () => {
    const original = buildElbowProject();
    const copy = duplicateProject(original, generateTestId);
    const ids = [original, ...original.segments, copy, ...copy.segments].map(({ id }) => id);
    expect(new Set(ids).size).toBe(8);
  });

  it("shortens an 80-character name to fit the suffix", () => {
    const copy = duplicateProject(buildProject({ name: "a".repeat(80) }), generateTestId);
    expect(copy.name).toBe(`${"a".repeat(73)} (copy)`);
  });

  it("keeps the copy of a long emoji name valid", () => {
    const copy = duplicateProject(buildProject({ name: "🔧".repeat(40) }), generateTestId);
    expect(projectSchema.parse(copy).name).toMatch(/^🔧+ \(copy\)$/u);
  });
});
