import { buildDeepLink, parseDeepLink } from './deepLinks';

const id = '0194f3a2-7c1e-7b55-9d2a-5f0c3e8a1b47';

test('parses the link that it builds', () => {
  expect(parseDeepLink(buildDeepLink({ recordType: 'hall', id }))).toEqual({
    recordType: 'hall',
    id,
  });
});

test('ignores a query string', () => {
  expect(parseDeepLink(`hallway://artist/${id}?source=mail`)).toEqual({ recordType: 'artist', id });
});

test.each([`hallway://route/${id}`, 'hallway://hall/42', `https://hall/${id}`])(
  'returns null for %s',
  (url) => {
    expect(parseDeepLink(url)).toBeNull();
  },
);
