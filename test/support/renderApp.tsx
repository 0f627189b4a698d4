import { renderRouter, screen } from "expo-router/testing-library";
import { AccessibilityInfo, Dimensions } from "react-native";

import { createTestDatabase } from "./testDatabase";
import { advanceFrame, pressButton } from "./userActions";
import type { ProjectStore } from "../../src/api/database/projectStore";
import { getReadableValues } from "../../src/api/database/storedRecord";
import { ServicesContext } from "../../src/hooks/useServices";
import type { Bender } from "../../src/utils/bender/schema";
import type { Project } from "../../src/utils/project/schema";
import type { Settings } from "../../src/utils/settings/schema";
import { createFakeServices, type FakeServices } from "../fakes/fakeServices";

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

interface DeviceOptions {
  projects?: Project[];
  benders?: Bender[];
  settings?: Partial<Settings>;
  /** Replaces the SQLite project store. */
  projectStore?: ProjectStore;
  windowSize?: { width: number; height: number };
}

export interface TestDevice extends Awaited<ReturnType<typeof createTestDatabase>> {
  services: FakeServices;
  listStoredProjects(): Project[];
  listStoredBenders(): Bender[];
}

/** A phone with the given data, on which the app has not been launched yet. */
export async function createDevice({
  projects = [],
  benders = [],
  settings = {},
  projectStore,
  windowSize,
}: DeviceOptions = {}): Promise<TestDevice> {
  const testDatabase = await createTestDatabase();
  const { database } = testDatabase;
  if (projectStore) database.projects = projectStore;
  database.projects.replaceAll(projects);
  database.benders.replaceAll(benders);
  database.settings.put(settings);
  Dimensions.set({ window: { ...PHONE_WINDOW, ...windowSize } });
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  return {
    ...testDatabase,
    services: createFakeServices(database),
    listStoredProjects: () => getReadableValues(database.projects.listAll()),
    listStoredBenders: () => getReadableValues(database.benders.list()),
  };
}

/** Mounts the routes of `app/`. `renderRouter` also switches to fake timers. */
export async function launchApp({ services }: TestDevice, initialUrl = "/"): Promise<void> {
  renderRouter("app", {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await advanceFrame();
}

/** Launches the app on a new device and shows the project list. */
export async function renderApp(options?: DeviceOptions): Promise<TestDevice> {
  const device = await createDevice(options);
  await launchApp(device);
  return device;
}

export async function renderEditor(project: Project, options?: DeviceOptions): Promise<TestDevice> {
  const device = await renderApp({ projects: [project], ...options });
  await pressButton(project.name);
  return device;
}

export async function renderMarks(project: Project, options?: DeviceOptions): Promise<TestDevice> {
  const device = await renderEditor(project, options);
  await pressButton("Marks");
  return device;
}

/** A killed process runs no cleanup, so the write that unmounting triggers is dropped. */
export async function forceRestartApp(device: TestDevice): Promise<void> {
  const putSpy = jest.spyOn(device.database.projects, "put").mockImplementation(() => {});
  screen.unmount();
  putSpy.mockRestore();
  await launchApp(device);
}
