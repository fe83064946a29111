import * as v from 'valibot';
import { calendarDateSchema, countCharacters, createTextSchema, toCalendarDate } from './fields';

const requiredSchema = createTextSchema(3, 'Required');

function getErrorMessage(schema, text) {
  return v.safeParse(schema, text).issues?.[0].message;
}

test.each([
  ['surrounding whitespace', ' \n ab \t', 2],
  ['inner whitespace', 'a b', 3],
  ['a surrogate pair', '🥅', 1],
  ['a letter with a combining accent', 'e\u0301', 2],
  ['no-break spaces alone', '\u00a0\u00a0', 0],
])('countCharacters counts code points in text with %s', (_name, text, expectedCount) => {
  expect(countCharacters(text)).toBe(expectedCount);
});

describe('createTextSchema', () => {
  test('accepts the limit in code points after trimming', () => {
    expect(v.parse(requiredSchema, '  🥅🥅🥅\n')).toBe('🥅🥅🥅');
  });

  test('rejects one code point above the limit', () => {
    expect(getErrorMessage(requiredSchema, '🥅🥅🥅a')).toBe('Keep this to 3 characters or fewer');
  });

  test('treats whitespace alone as empty', () => {
    expect(getErrorMessage(requiredSchema, ' \n\t')).toBe('Required');
  });

  test('accepts empty text when there is no requiredMessage', () => {
    expect(v.parse(createTextSchema(3), '  ')).toBe('');
  });
});

test('toCalendarDate uses the local date, not the UTC date', () => {
  expect(toCalendarDate(new Date('2027-06-11T23:30:00.000Z'))).toBe('2027-06-12');
});

test('calendarDateSchema rejects a day that does not exist', () => {
  expect(v.is(calendarDateSchema, '2027-02-30')).toBe(false);
});
