import { createTextSearch } from './textSearch';

test.each([
  ['atletico', 'Atlético Norte'],
  ['ATLÉTICO', 'Atletico Norte'],
  ['atle\u0301tico', 'Atlético Norte'],
  ['brondby', 'Brøndby'],
  ['lodz', 'Łódź'],
  ['grossaspach', 'Großaspach'],
  ['istanbul', 'İstanbul'],
  ["mary's", 'St Mary’s'],
  [' norte  atl ', 'Atlético Norte'],
  ['(b)', 'Rovers (B)'],
])('finds %j in %j', (query, text) => {
  expect(createTextSearch([text, 'Other'], String)(query)).toEqual([text]);
});

test('requires every word of the query', () => {
  expect(createTextSearch(['Mill Lane'], String)('mill road')).toEqual([]);
});

test('returns every item for a blank query without building the index', () => {
  const getText = jest.fn(String);
  expect(createTextSearch(['a', 'b'], getText)('  ')).toEqual(['a', 'b']);
  expect(getText).not.toHaveBeenCalled();
});

test('reads the text of each item once for several queries', () => {
  const getText = jest.fn(String);
  const searchItems = createTextSearch(['a', 'b'], getText);
  ['m', 'mi', 'mil'].forEach((query) => searchItems(query));
  expect(getText).toHaveBeenCalledTimes(2);
});
