import { createRequire } from 'node:module';
import path from 'node:path';

// `#package` is declared in package.json, so it resolves alike from `src/` and `dist/`.
const SERVER_DIRECTORY = path.dirname(createRequire(import.meta.url).resolve('#package'));

/** Returns the absolute path of a file such as `data/foods.json` in the server's directory. */
export function resolveServerPath(...segments: string[]): string {
  return path.join(SERVER_DIRECTORY, ...segments);
}

/** Resolves a command's file argument. npm sets INIT_CWD to the directory in which it was run. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', argument);
}
