import { describe, expect, it } from 'vitest';

import { parseCoordinate } from './parse-coordinate';

describe('parseCoordinate', () => {
  it.each(['-74.005', '-74,005', '−74.005', '-74.005°', '-7.4005E+01'])('reads %s', (text) => {
    expect(parseCoordinate(text)).toBe(-74.005);
  });

  it.each(['74.005 W', '37.653.816', '0x10', 'n/a'])('refuses %s', (text) => {
    expect(() => parseCoordinate(text)).toThrow('Expected decimal degrees');
  });
});
