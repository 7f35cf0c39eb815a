import * as v from "valibot";

export const MAX_NOTES_LENGTH = 2000;
export const MAX_TAGS = 10;
export const MAX_TAG_LENGTH = 24;
export const MAX_GROUP_NAME_LENGTH = 40;
export const MAX_REMINDERS = 10;
export const MAX_REMINDER_DAYS = 365;

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const Text = v.pipe(v.string(), v.regex(/^[^\0\p{Cs}]*$/u, "must be plain text"));

const line = (maxLength: number) =>
  v.pipe(
    Text,
    v.trim(),
    v.regex(/^\P{Cc}*$/u, "must be one line"),
    v.nonEmpty("must not be empty"),
    v.maxLength(maxLength, `must be at most ${maxLength} characters`),
  );

export const Notes = v.pipe(
  Text,
  v.maxLength(MAX_NOTES_LENGTH, `must be at most ${MAX_NOTES_LENGTH} characters`),
);

export const Tag = line(MAX_TAG_LENGTH);

export const Tags = v.pipe(
  v.array(Tag),
  v.transform((tags) => [...new Set(tags)]),
  v.maxLength(MAX_TAGS, `must be at most ${MAX_TAGS} tags`),
);

export const GroupName = line(MAX_GROUP_NAME_LENGTH);

export const Email = v.pipe(
  line(254),
  v.toLowerCase(),
  v.regex(/^[^\s@]+@[^\s@]+$/, "must be an e-mail address"),
);

export const ReminderDays = v.pipe(
  v.array(v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_REMINDER_DAYS))),
  v.maxLength(MAX_REMINDERS),
  v.transform((days) => [...new Set(days)].sort((a, b) => b - a)),
);

/** An index in a list. One past the end means last. */
export const Position = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(1_000_000));

export const Secret = v.pipe(v.string(), v.nonEmpty(), v.maxLength(200));

const NOT_A_DAY = "must be a day such as 2027-08-13";

export const Day = v.pipe(
  v.string(),
  v.isoDate(NOT_A_DAY),
  v.check((day) => day > "1985" && new Date(day).getUTCDate() === Number(day.slice(8)), NOT_A_DAY),
  v.transform((day) => new Date(day)),
);
