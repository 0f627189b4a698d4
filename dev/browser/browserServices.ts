import { Asset } from "expo-asset";
import initSqlJs from "sql.js/dist/sql-wasm-browser.js";
import sqlWasmModule from "sql.js/dist/sql-wasm-browser.wasm";

import { createDatabase, type Database } from "../../src/api/database/database";
import { systemService } from "../../src/api/device/systemService";
import type { Services } from "../../src/api/services";
import "./preview.css";
import { adaptSqlJsDatabase } from "../sqlJsDatabase";
import { browserFileService, browserPrintService } from "./browserFiles";
import { readDatabaseFile, writeDatabaseFile } from "./databaseFile";

function noop(): void {}

/** Stand-ins for the phone's services, for the browser preview. */
export async function loadBrowserServices(): Promise<Services> {
  const [sqlJs, databaseFile] = await Promise.all([
    initSqlJs({ locateFile: () => Asset.fromModule(sqlWasmModule).uri }),
    readDatabaseFile(),
  ]);

  function openDatabase(): Database {
    const connection = new sqlJs.Database(databaseFile);
    // A benchmark times the list from this mark.
    performance.mark("database-loaded");
    return createDatabase(
      adaptSqlJsDatabase(connection, () => {
        writeDatabaseFile(connection.export()).catch(console.error);
      }),
    );
  }

  return {
    openDatabase,
    generateId: () => crypto.randomUUID(),
    files: browserFileService,
    print: browserPrintService,
    haptics: { playTap: noop },
    system: {
      ...systemService,
      setTheme: noop,
      keepScreenAwake: () => noop,
      interceptBackButton: () => noop,
    },
  };
}
