import * as api from "@monitor/core/api/alerts";
import { route } from "../http/route.ts";
import { acknowledgeAll, acknowledgeOne, countUnread, listAlerts } from "./feed.ts";

export const alertRoutes = [
  route(api.listAlerts, (context, { query }) => listAlerts(context, query)),
  route(api.countUnreadAlerts, countUnread),
  route(api.acknowledgeAlert, (context, { params }) => acknowledgeOne(context, params.id)),
  route(api.acknowledgeAlerts, (context, { body }) => acknowledgeAll(context, body)),
];
