import type { i18n } from "i18next";

const SECONDS_IN = { day: 86_400, hour: 3600, minute: 60, second: 1 };

/** The formats that catalogs may name: `{{x, date}}`, `duration`, `values` and `reason`. */
export function addFormats(instance: i18n): void {
  const formatter = instance.services.formatter;

  formatter?.addCached("date", (lng) => {
    const format = new Intl.DateTimeFormat(lng, { dateStyle: "medium", timeZone: "UTC" });
    return (timestamp: string) => format.format(new Date(timestamp));
  });

  // Intl.DurationFormat throws on iOS, so this words the two largest units with plurals.
  formatter?.add("duration", (seconds: number, lng) => {
    let rest = Math.round(seconds);
    const parts = Object.entries(SECONDS_IN).map(([unit, size]) => {
      const count = Math.floor(rest / size);
      rest -= count * size;
      return { unit, count };
    });
    const largest = parts.findIndex(({ count }) => count > 0);
    const [major, minor] = parts
      .slice(largest)
      .slice(0, 2)
      .map(({ unit, count }, index) =>
        count > 0 || index === 0 ? instance.t(`duration.${unit}`, { count, lng }) : "",
      );
    return minor ? instance.t("duration.pair", { major, minor, lng }) : `${major}`;
  });

  formatter?.add("values", (values: string[], lng) =>
    values.length > 0 ? values.join(", ") : instance.t("values.none", { lng }),
  );

  formatter?.add("reason", (reason: string, lng) => instance.t(`reasons.${reason}`, { lng }));
}
