import { createI18n } from "./translator.ts";

const { t } = createI18n();

test.each([
  [0, "0 seconds"],
  [1, "1 second"],
  [75, "1 minute 15 seconds"],
  [720, "12 minutes"],
  [3605, "1 hour"],
  [90_000, "1 day 1 hour"],
])("%d seconds read as %s", (seconds, words) => {
  expect(t("{{seconds, duration}}", { seconds })).toBe(words);
});

test("a date is the UTC day, wherever the reader is", () => {
  expect(t("{{at, date}}", { at: "2027-08-13T23:59:00.000Z" })).toBe("Aug 13, 2027");
});

test("a value that looks like a placeholder stays text", () => {
  const values = ["{{other}}", "$t(values.none)"];
  expect(t("{{values, values}}", { values, other: "x" })).toBe("{{other}}, $t(values.none)");
});
