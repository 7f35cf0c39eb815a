import * as api from "@monitor/core/api/account";
import { transact } from "../db/database.ts";
import { route } from "../http/route.ts";
import { redeemLink } from "./links.ts";
import { startSession } from "./sessions.ts";
import { updateUser } from "./update-user.ts";
import { lockUser, presentUser } from "./users.ts";

export const accountRoutes = [
  route(api.signInWithLink, ({ db, now }, { body }) =>
    transact(db, async (trx) => {
      const user = await lockUser(trx, await redeemLink(trx, body.token, now));
      return { token: await startSession(trx, user.id, "session", now), user: presentUser(user) };
    }),
  ),
  route(api.signOut, ({ db, sessionId }) =>
    db.deleteFrom("sessions").where("id", "=", sessionId).execute(),
  ),
  route(api.getMe, async ({ user }) => presentUser(user)),
  route(api.updateMe, async (context, { body }) => presentUser(await updateUser(context, body))),
];
