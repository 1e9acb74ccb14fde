import { describe, expect, it } from 'vitest';

import { maskPassword } from './create-database';

describe('maskPassword', () => {
  it.each([
    ['postgres://ara:secret@127.0.0.1/dev', 'postgres://ara:***@127.0.0.1/dev'],
    ['postgres://127.0.0.1/dev?password=secret', 'postgres://127.0.0.1/dev?password=***'],
    ['postgres://ara@127.0.0.1/dev', 'postgres://ara@127.0.0.1/dev'],
  ])('turns %s into %s', (databaseUrl, expectedUrl) => {
    expect(maskPassword(databaseUrl)).toBe(expectedUrl);
  });
});
