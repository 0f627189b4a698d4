export type SqlValue = string | number | null;

/** The subset of expo-sqlite's synchronous API that the stores use. Every method throws on failure. */
export interface SqlDatabase {
  execSync(sql: string): void;
  runSync(sql: string, parameters: SqlValue[]): unknown;
  getAllSync<Row>(sql: string, parameters: SqlValue[]): Row[];
  /** Rolls back and rethrows when `task` throws. Transactions must not be nested. */
  withTransactionSync(task: () => void): void;
}
