import { randomUUID } from "expo-crypto";
import { openDatabaseSync } from "expo-sqlite";

import { createDatabase } from "../database/database";
import type { Services } from "../services";
import { createFileService } from "./fileService";
import { hapticsService } from "./hapticsService";
import { printService } from "./printService";
import { systemService } from "./systemService";

const DATABASE_NAME = "bendmark.db";

export const deviceServices: Services = {
  openDatabase: () => createDatabase(openDatabaseSync(DATABASE_NAME)),
  generateId: randomUUID,
  files: createFileService(),
  print: printService,
  haptics: hapticsService,
  system: systemService,
};
