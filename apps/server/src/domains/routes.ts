import * as api from "@monitor/core/api/domains";
import { DOMAIN_CHECK_KINDS } from "@monitor/core/verdict";
import { wholeList } from "../http/paging.ts";
import { route } from "../http/route.ts";
import { checkSoon } from "../monitoring/schedule.ts";
import { authorise } from "./access.ts";
import { addDomain } from "./add-domain.ts";
import { deleteDomain, updateDomain, updateDomains } from "./change-domains.ts";
import { listDomains, listTags } from "./list-domains.ts";
import { readDomain } from "./read-domain.ts";

export const domainRoutes = [
  route(api.listDomains, (context, { query }) => listDomains(context, query)),
  route(api.addDomain, async (context, { body }) =>
    readDomain(context, await addDomain(context, body)),
  ),
  route(api.getDomain, (context, { params }) => readDomain(context, params.id)),
  route(api.updateDomain, async (context, { params, body }) => {
    await updateDomain(context, params.id, body);
    return readDomain(context, params.id);
  }),
  route(api.updateDomains, (context, { body }) => updateDomains(context, body)),
  route(api.deleteDomain, (context, { params }) => deleteDomain(context, params.id)),
  route(api.checkDomain, async ({ db, user, now }, { params }) => {
    await authorise(db, user.id, params.id, "annotate");
    await checkSoon(db, [params.id], [...DOMAIN_CHECK_KINDS, "host"], now);
  }),
  route(api.listTags, async (context) => wholeList(await listTags(context))),
];
