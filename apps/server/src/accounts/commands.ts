import { Email } from "@monitor/core/api/fields";
import type { Plan } from "@monitor/core/plans";
import { systemClock } from "@monitor/core/time";
import * as v from "valibot";
import { applyPlanLimits } from "../billing/limits.ts";
import { type Trx, transact } from "../db/database.ts";
import { OperatorError } from "../operator-error.ts";
import { openServices } from "../services.ts";
import { publicUrlOf, type Settings } from "../settings.ts";
import { createLink } from "./links.ts";
import { startSession } from "./sessions.ts";
import { createUser } from "./users.ts";

/** Runs one command in one transaction, and prints what it gives. */
async function run(settings: Settings, command: (trx: Trx, now: number) => Promise<string>) {
  const { db, clock, close } = await openServices(settings, {
    clock: systemClock,
    exclusive: false,
  });
  process.stdout.write(
    `${await transact(db, (trx) => command(trx, clock.now())).finally(close)}\n`,
  );
}

function parseEmail(typed: string): string {
  const parsed = v.safeParse(Email, typed);
  if (!parsed.success) throw new OperatorError(`EMAIL ${parsed.issues[0].message}.`);
  return parsed.output;
}

const findUser = (trx: Trx, email: string) =>
  trx
    .selectFrom("users")
    .selectAll()
    .where("email", "=", parseEmail(email))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new OperatorError(`No account has the address ${email}.`));

export const addUser = (settings: Settings, email: string, plan: Plan = "unlimited") =>
  run(settings, async (trx, now) => {
    const user = await createUser(trx, parseEmail(email), plan, now);
    if (!user) throw new OperatorError(`An account with the address ${email} exists already.`);
    return `Added ${user.email} on the ${plan} plan.`;
  });

export const setPlan = (settings: Settings, email: string, plan: Plan) =>
  run(settings, async (trx, now) => {
    const user = await findUser(trx, email);
    await trx
      .updateTable("users")
      .set({ plan, planExpiresAt: null })
      .where("id", "=", user.id)
      .execute();
    await applyPlanLimits(trx, { ...user, plan }, now);
    return `${user.email} is now on the ${plan} plan.`;
  });

export const listUsers = (settings: Settings) =>
  run(settings, async (trx) => {
    const users = await trx
      .selectFrom("users")
      .select(["email", "plan"])
      .orderBy("email")
      .execute();
    return users.map(({ email, plan }) => `${email}\t${plan}`).join("\n");
  });

export const printLink = (settings: Settings, email: string) =>
  run(settings, async (trx, now) =>
    createLink(trx, (await findUser(trx, email)).id, publicUrlOf(settings), now),
  );

export const printToken = (settings: Settings, email: string) =>
  run(settings, async (trx, now) => startSession(trx, (await findUser(trx, email)).id, "api", now));
