import * as v from "valibot";
import { Timestamp } from "../schemas.ts";
import { endpoint } from "./endpoint.ts";

export const MonitorStatus = v.object({
  /** Anything but `ok` means that the monitor itself cannot check. */
  network: v.picklist(["ok", "offline", "no-resolver"]),
  since: v.nullable(Timestamp),
});
export type MonitorStatus = v.InferOutput<typeof MonitorStatus>;

export const getMonitorStatus = endpoint({
  method: "GET",
  path: "/monitor",
  summary: "Tell whether the monitor's own network works",
  response: MonitorStatus,
});
