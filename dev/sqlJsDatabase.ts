import type { Database as SqlJsDatabase } from "sql.js";

import type { SqlDatabase, SqlValue } from "../src/api/database/sqlDatabase";

/** Adapts sql.js, which is real SQLite, for the browser preview and the tests. */
export function adaptSqlJsDatabase(connection: SqlJsDatabase, onCommit?: () => void): SqlDatabase {
  let isInTransaction = false;

  function reportCommit(): void {
    if (!isInTransaction) onCommit?.();
  }

  return {
    execSync(sql) {
      connection.exec(sql);
      reportCommit();
    },
    runSync(sql, parameters) {
      connection.run(sql, parameters);
      reportCommit();
    },
    getAllSync<Row>(sql: string, parameters: SqlValue[]): Row[] {
      const statement = connection.prepare(sql, parameters);
      const rows: Row[] = [];
      try {
        while (statement.step()) rows.push(statement.getAsObject() as Row);
      } finally {
        statement.free();
      }
      return rows;
    },
    withTransactionSync(task) {
      connection.exec("BEGIN");
      isInTransaction = true;
      try {
        task();
        connection.exec("COMMIT");
      } catch (error) {
        connection.exec("ROLLBACK");
        throw error;
      } finally {
        isInTransaction = false;
      }
      reportCommit();
    },
  };
}
