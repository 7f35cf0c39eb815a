import * as v from "valibot";
import { PLAN_NAMES } from "../plans.ts";
import { Id, Timestamp } from "../schemas.ts";
import { endpoint } from "./endpoint.ts";
import { Email, ReminderDays, Secret } from "./fields.ts";

export const THEMES = ["system", "light", "dark", "high-contrast"] as const;
export type Theme = (typeof THEMES)[number];

export const User = v.object({
  id: Id,
  email: v.nullable(v.string()),
  /** Null follows the device. */
  locale: v.nullable(v.string()),
  theme: v.picklist(THEMES),
  plan: v.picklist(PLAN_NAMES),
  planExpiresAt: v.nullable(Timestamp),
  trialUsed: v.boolean(),
  reminderDays: v.array(v.number()),
  createdAt: Timestamp,
});
export type User = v.InferOutput<typeof User>;

export const SignedIn = v.object({ token: v.string(), user: User });
export type SignedIn = v.InferOutput<typeof SignedIn>;

/** A one-time link is `<public URL>/sign-in#token=<token>`. */
export const signInWithLink = endpoint({
  method: "POST",
  path: "/sessions/link",
  summary: "Trade a one-time link's token for a session",
  public: true,
  body: v.object({ token: Secret }),
  response: SignedIn,
  status: 201,
});

export const signOut = endpoint({
  method: "DELETE",
  path: "/session",
  summary: "End this session",
});

export const getMe = endpoint({
  method: "GET",
  path: "/me",
  summary: "Read your account",
  response: User,
});

export const updateMe = endpoint({
  method: "PATCH",
  path: "/me",
  summary: "Change your settings",
  body: v.partial(
    v.strictObject({
      email: Email,
      locale: v.nullable(
        v.pipe(
          v.string(),
          v.regex(/^[a-z]{2,3}(-[A-Za-z0-9]{2,8}){0,3}$/, "must be a language tag"),
        ),
      ),
      theme: v.picklist(THEMES),
      reminderDays: ReminderDays,
    }),
  ),
  response: User,
});
