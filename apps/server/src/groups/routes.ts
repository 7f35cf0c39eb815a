import * as api from "@monitor/core/api/groups";
import { wholeList } from "../http/paging.ts";
import { route } from "../http/route.ts";
import { addGroup, deleteGroup, groupsOf, updateGroup } from "./groups.ts";

export const groupRoutes = [
  route(api.listGroups, async ({ db, user }) => wholeList(await groupsOf(db, user.id))),
  route(api.addGroup, (context, { body }) => addGroup(context, body.name)),
  route(api.updateGroup, (context, { params, body }) => updateGroup(context, params.id, body)),
  route(api.deleteGroup, (context, { params }) => deleteGroup(context, params.id)),
];
