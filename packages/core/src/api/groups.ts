import * as v from "valibot";
import { Count, Id } from "../schemas.ts";
import { endpoint, pageOf } from "./endpoint.ts";
import { GroupName, Position } from "./fields.ts";

export const Group = v.object({ id: Id, name: v.string(), position: Count });
export type Group = v.InferOutput<typeof Group>;

export const listGroups = endpoint({
  method: "GET",
  path: "/groups",
  summary: "List your groups, in your order",
  response: pageOf(Group),
});

export const addGroup = endpoint({
  method: "POST",
  path: "/groups",
  summary: "Make a group",
  body: v.strictObject({ name: GroupName }),
  response: Group,
  status: 201,
});

export const updateGroup = endpoint({
  method: "PATCH",
  path: "/groups/:id",
  summary: "Rename a group, or move it with its domains",
  body: v.partial(v.strictObject({ name: GroupName, position: Position })),
  response: Group,
});

export const deleteGroup = endpoint({
  method: "DELETE",
  path: "/groups/:id",
  summary: "Delete a group, leaving its domains ungrouped",
});
