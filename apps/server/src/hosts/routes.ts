import * as api from "@monitor/core/api/hosts";
import { route } from "../http/route.ts";
import { addHost, deleteHost, pauseHost } from "./change-hosts.ts";
import { listIncidents, readUptime } from "./read-history.ts";
import { readHost } from "./read-hosts.ts";

export const hostRoutes = [
  route(api.addHost, async (context, { params, body }) =>
    readHost(context, await addHost(context, params.id, body.label)),
  ),
  route(api.getHost, (context, { params }) => readHost(context, params.id)),
  route(api.updateHost, async (context, { params, body }) => {
    await pauseHost(context, params.id, body.paused);
    return readHost(context, params.id);
  }),
  route(api.deleteHost, (context, { params }) => deleteHost(context, params.id)),
  route(api.getUptime, (context, { params, query }) =>
    readUptime(context, params.id, Number(query.days)),
  ),
  route(api.listIncidents, (context, { params, query }) =>
    listIncidents(context, params.id, query),
  ),
];
