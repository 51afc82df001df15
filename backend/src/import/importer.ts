import type { Catalogue } from '../catalogue/catalogue';
import type { Database } from '../database/database';

export interface ImportContext {
  catalogue: Catalogue;
  database: Database;
  /** Resolves a path against the directory where the user ran the command. */
  resolvePath: (userPath: string) => string;
  printLine: (message: string) => void;
}

/** One subcommand of `npm run import`. It must change nothing when it throws. */
export interface Importer {
  /** Names for the usage line. `run` gets exactly one argument for each. */
  argumentNames: string[];
  run: (context: ImportContext, ...importArguments: string[]) => Promise<void>;
}
