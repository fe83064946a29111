import { format } from 'date-fns/format';
import * as v from 'valibot';

const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{3})?Z$/;
const CALENDAR_DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;

export const ONE_TO_TEN = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

export const idSchema = v.custom<string>((input) => typeof input === 'string' && input !== '');

/** An ISO 8601 instant in UTC. Instants in this form sort chronologically as strings. */
export const instantSchema = v.custom<string>(
  (input) =>
    typeof input === 'string' && INSTANT_PATTERN.test(input) && !Number.isNaN(Date.parse(input)),
);

/** A `YYYY-MM-DD` date with no time zone. */
export const calendarDateSchema = v.custom<string>(
  (input) =>
    typeof input === 'string' &&
    CALENDAR_DATE_PATTERN.test(input) &&
    // A day past the end of its month is invalid or rolls over, depending on the engine.
    new Date(input).getUTCDate() === Number(input.slice(-2)),
);

/** The local calendar date of `date`, as `YYYY-MM-DD`. */
export function toCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

export function createIntegerSchema(minimum: number, maximum: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(minimum), v.maxValue(maximum));
}

/** Counts Unicode code points after trimming. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

/** Trimmed text of at most `maxLength` code points. `requiredMessage` makes it required. */
export function createTextSchema(
  maxLength: number,
  requiredMessage?: string,
): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.check((text) => requiredMessage === undefined || text !== '', requiredMessage),
    // `length` is never below the code point count, so most texts need no counting.
    v.check(
      (text) => text.length <= maxLength || countCharacters(text) <= maxLength,
      `Keep this to ${maxLength} characters or fewer`,
    ),
  );
}
