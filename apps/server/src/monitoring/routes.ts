import { getMonitorStatus } from "@monitor/core/api/monitor";
import { route } from "../http/route.ts";
import { readMonitorStatus } from "./own-network.ts";

export const monitorRoutes = [route(getMonitorStatus, ({ db }) => readMonitorStatus(db))];
