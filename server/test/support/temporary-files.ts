import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll } from 'vitest';

/** Returns a function that writes a file and returns its path. The files are removed at the end. */
export function useTemporaryFiles(): (content: string | Buffer, fileName?: string) => string {
  const directory = mkdtempSync(join(tmpdir(), 'hallway-test-'));
  afterAll(() => rmSync(directory, { recursive: true }));

  return (content, fileName = 'input.csv') => {
    const path = join(directory, fileName);
    writeFileSync(path, content);
    return path;
  };
}
