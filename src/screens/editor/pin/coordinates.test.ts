import { parseCoordinates } from './coordinates';

test.each(['40.748, -74.0045', '40.748 -74.0045', ' (40.748,-74.0045) ', '40.748, −74.0045'])(
  'parses "%s"',
  (text) => {
    expect(parseCoordinates(text)).toEqual({ lat: 40.748, lng: -74.0045 });
  },
);

test.each(['', '37.58', '126.98, 37.58', '37.58, 181', '37,58 126,98', 'Seoul'])(
  'rejects "%s"',
  (text) => {
    expect(parseCoordinates(text)).toBeNull();
  },
);
