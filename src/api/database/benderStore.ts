import type { SqlDatabase } from "./sqlDatabase";
import { parseRow, type JsonRow, type StoredRecord } from "./storedRecord";
import { benderSchema, type Bender } from "../../utils/bender/schema";
import { createNameSortKey } from "../../utils/library/textKeys";

export interface BenderStore {
  /** Sorted by name. */
  list(): StoredRecord<Bender>[];
  /** Throws when `bender` is invalid or the write fails. */
  put(bender: Bender): void;
  delete(id: string): void;
  /** Opens no transaction, since `restoreBackup` runs it inside one that spans all tables. */
  replaceAll(benders: readonly Bender[]): void;
}

export function createBenderStore(sql: SqlDatabase): BenderStore {
  function writeBender(unvalidatedBender: Bender): void {
    const bender = benderSchema.parse(unvalidatedBender);
    sql.runSync(
      "INSERT OR REPLACE INTO benders (id, name, name_sort_key, json) VALUES (?, ?, ?, ?)",
      [bender.id, bender.name, createNameSortKey(bender.name), JSON.stringify(bender)],
    );
  }

  return {
    list: () =>
      sql
        .getAllSync<JsonRow>("SELECT id, name, json FROM benders ORDER BY name_sort_key, id", [])
        .map((row) => parseRow(row, benderSchema)),
    put: writeBender,
    delete(id) {
      sql.runSync("DELETE FROM benders WHERE id = ?", [id]);
    },
    replaceAll(benders) {
      sql.runSync("DELETE FROM benders", []);
      for (const bender of benders) writeBender(bender);
    },
  };
}
