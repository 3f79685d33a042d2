import { matchesQuery } from './search';

it.each([
  ['Alder Securities', '  ALDER ', true],
  ['Alder Securities', 'sec alder', true],
  ['ISK Icelandic Króna', 'krona', true],
  ['Alder Securities', '', true],
  ['Alder Securities', 'alder bank', false],
  ['Alder Securities', '.*', false],
])('matches "%s" against the query "%s"', (text, query, isMatch) => {
  expect(matchesQuery(text, query)).toBe(isMatch);
});
