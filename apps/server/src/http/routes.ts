import { accountRoutes } from "../accounts/routes.ts";
import { alertRoutes } from "../alerts/routes.ts";
import { domainRoutes } from "../domains/routes.ts";
import { groupRoutes } from "../groups/routes.ts";
import { hostRoutes } from "../hosts/routes.ts";
import { monitorRoutes } from "../monitoring/routes.ts";

export const routes = [
  ...accountRoutes,
  ...domainRoutes,
  ...hostRoutes,
  ...groupRoutes,
  ...alertRoutes,
  ...monitorRoutes,
];
