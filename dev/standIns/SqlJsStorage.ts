import initSqlJs, {type Database as Connection, type SqlJsConfig} from 'sql.js';
import type {OpenDatabase} from '../../device/Database';
import {EventEmitter} from '../../utils/EventEmitter';
import {FakeDisk} from './FakeDisk';
import {SqlJsDatabase} from './SqlJsDatabase';

interface StatementEvent {
  sql: string;
  connection: Connection;
}

/** Reports the statements of every storage, for the SQLite 3.9 check. */
export const allStatements = new EventEmitter<StatementEvent>();

/** The database files of one phone. A reopened file has the same content. */
export class SqlJsStorage {
  /** A listener that throws fails the statement and rolls back its batch. */
  readonly statements = new EventEmitter<string>();
  readonly commits = new EventEmitter();
  private readonly connections = new Map<string, Connection>();
  private readonly modifiedFileNames = new Set<string>();
  private readonly files: Map<string, Uint8Array>;

  constructor(
    private readonly disk = new FakeDisk(),
    private readonly config?: SqlJsConfig,
  ) {
    this.files = disk.createStore('databases');
  }

  openDatabase: OpenDatabase = async fileName => {
    const connection = await this.getConnection(fileName);
    // The file is in memory, where locks and a journal file only cost time.
    connection.run(
      'PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = MEMORY',
    );
    return new SqlJsDatabase({
      connection,
      disk: this.disk,
      onStatement: sql => {
        allStatements.emit({sql, connection});
        this.statements.emit(sql);
      },
      onCommit: () => {
        this.modifiedFileNames.add(fileName);
        this.commits.emit();
      },
    });
  };

  getFileNames(): string[] {
    return [...new Set([...this.files.keys(), ...this.connections.keys()])];
  }

  async exportFile(fileName: string): Promise<Uint8Array> {
    return (await this.getConnection(fileName)).export();
  }

  /** Takes effect at the next `openDatabase(fileName)`. */
  importFile(fileName: string, content: Uint8Array): void {
    this.connections.delete(fileName);
    this.files.set(fileName, content);
  }

  deleteFile(fileName: string): void {
    this.connections.get(fileName)?.close();
    this.connections.delete(fileName);
    this.files.delete(fileName);
  }

  /** Writes the databases that changed since the last call to the disk. */
  async flushToDisk(): Promise<void> {
    for (const fileName of [...this.modifiedFileNames]) {
      this.modifiedFileNames.delete(fileName);
      this.files.set(fileName, await this.exportFile(fileName));
    }
  }

  /** Frees the WebAssembly memory, which no garbage collection does. Unflushed changes are lost. */
  closeConnections(): void {
    this.connections.forEach(connection => connection.close());
    this.connections.clear();
  }

  private async getConnection(fileName: string): Promise<Connection> {
    const {Database} = await initSqlJs(this.config);
    const connection =
      this.connections.get(fileName) ?? new Database(this.files.get(fileName));
    this.connections.set(fileName, connection);
    return connection;
  }
}
