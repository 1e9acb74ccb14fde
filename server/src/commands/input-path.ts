import { resolve } from 'node:path';

/** npm runs a script in the package's directory; INIT_CWD is where the command was typed. */
export function resolveInputPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}
