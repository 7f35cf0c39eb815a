import * as fc from "fast-check";
import { MINUTE } from "../time.ts";
import { judgeUptime } from "./judge.ts";

const answer = (statusCode) => ({ answered: true, statusCode, latencyMs: 1, challenged: false });
const visits = fc.constantFrom(
  { outcome: answer(200), monitor: "ok" },
  { outcome: answer(503), monitor: "ok" },
  { outcome: { answered: false, reason: "timeout" }, monitor: "ok" },
  { outcome: { answered: false, reason: "timeout" }, monitor: "offline" },
  { outcome: { answered: false, reason: "local" }, monitor: null },
);
const pauses = fc.oneof(
  fc.integer({ min: 1, max: 3 * MINUTE }),
  fc.integer({ min: -2000 * MINUTE, max: 2000 * MINUTE }),
);

test("for any results and clock jumps, down seconds are the incidents' seconds", () => {
  const agrees = fc.property(
    fc.array(fc.tuple(visits, pauses), { maxLength: 40, size: "max" }),
    (steps) => {
      let [state, now, down] = [null, Date.UTC(2027, 0, 1, 23, 50), 0];
      const incidents = new Map();
      for (const [visit, pause] of steps) {
        now += pause;
        const verdict = judgeUptime(
          state,
          { ...visit, address: "192.0.2.1" },
          { now, intervalMs: MINUTE },
        );
        state = verdict.state;
        for (const { upSeconds, checkedSeconds } of verdict.days) {
          expect(upSeconds >= 0 && upSeconds <= checkedSeconds).toBe(true);
          down += checkedSeconds - upSeconds;
        }
        if (verdict.incident)
          incidents.set(verdict.incident.startedAt, verdict.incident.downSeconds);
      }
      expect([...incidents.values()].reduce((a, b) => a + b, 0)).toBe(down);
    },
  );
  fc.assert(agrees, { seed: 1 });
});
