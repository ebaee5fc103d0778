export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  params?: SqlValue[];
}

/** A SQLite connection. All SQL must run on SQLite 3.9 (Android 7). */
export interface Database {
  /** Android binds every value of `params` as text in a SELECT. */
  query<Row>(sql: string, params?: (string | number)[]): Promise<Row[]>;
  /** Commits all `statements` in one transaction, or none of them. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
  close(): Promise<void>;
}

export type OpenDatabase = (fileName: string) => Promise<Database>;
