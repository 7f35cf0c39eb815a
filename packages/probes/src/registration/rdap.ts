import { canonicalName, sortedSet } from "@monitor/core/names";
import { type RegistrationRecord, statusKey } from "@monitor/core/registration/observation";
import * as v from "valibot";

const MAX_ITEMS = 50;
/** .uz fills unused slots with this. */
const EMPTY_NAMESERVER_SLOT = "not.defined";

// Registries bend the format, so a member that cannot be read is absent and spoils no other.
const Text = v.fallback(
  v.nullable(v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxLength(500))),
  null,
);
const listOf = <Item extends v.GenericSchema>(item: Item) =>
  v.fallback(
    v.pipe(
      v.array(v.fallback(v.nullable(item), null)),
      v.transform((items) => items.slice(0, MAX_ITEMS).filter((it) => it !== null)),
    ),
    [],
  );

const Signing = v.fallback(v.nullable(v.object({ delegationSigned: v.boolean() })), null);

const Entity = v.object({
  handle: Text,
  roles: listOf(v.string()),
  publicIds: listOf(v.object({ type: Text, identifier: Text })),
  vcardArray: v.fallback(
    v.nullable(v.tuple([v.unknown(), listOf(v.tuple([Text, v.unknown(), v.unknown(), Text]))])),
    null,
  ),
});

const Domain = v.object({
  objectClassName: Text,
  ldhName: Text,
  status: listOf(v.pipe(v.string(), v.maxLength(100))),
  events: listOf(v.object({ eventAction: Text, eventDate: Text })),
  entities: listOf(Entity),
  nameservers: listOf(v.object({ ldhName: Text })),
  links: listOf(v.object({ rel: Text, href: Text })),
  secureDNS: Signing,
  secureDns: Signing,
});

export interface RdapAnswer {
  record: RegistrationRecord;
  registrarLink: string | null;
  registrarExpiresAt: string | null;
}

/** Null if it is no domain object, such as an error's body. */
export function parseRdap(json: unknown): RdapAnswer | null {
  const { success, output: domain } = v.safeParse(Domain, json);
  if (!success || (!domain.ldhName && domain.objectClassName !== "domain")) return null;

  const dateOf = (action: string) =>
    parseDate(
      domain.events.find(({ eventAction }) => eventAction?.toLowerCase() === action)?.eventDate,
    );
  const registrar = domain.entities.find(({ roles }) => roles.includes("registrar"));
  const card = (field: string) => registrar?.vcardArray?.[1].find(([name]) => name === field)?.[3];
  const statuses = domain.status;
  return {
    record: {
      expiresAt: dateOf("expiration") ?? dateOf("registrar expiration"),
      registrar: card("fn") ?? card("org") ?? registrar?.handle ?? null,
      registrarId:
        registrar?.publicIds.find(({ type }) => /iana/i.test(type ?? ""))?.identifier ?? null,
      statuses,
      transferLocked: lockOf(statuses),
      dnssec: (domain.secureDNS ?? domain.secureDns)?.delegationSigned ?? null,
      nameservers: sortedSet(
        domain.nameservers.flatMap(({ ldhName }) => (ldhName ? canonicalName(ldhName) : [])),
      ).filter((name) => name !== EMPTY_NAMESERVER_SLOT),
    },
    registrarLink:
      domain.links.find(({ rel, href }) => rel === "related" && href?.includes("/domain/"))?.href ??
      null,
    registrarExpiresAt: dateOf("registrar expiration") ?? dateOf("expiration"),
  };
}

function lockOf(statuses: string[]): boolean | null {
  const keys = statuses.map(statusKey);
  if (keys.some((key) => key.endsWith("transferprohibited"))) return true;
  // A bare "locked" does not say against what.
  return keys.length === 0 || keys.includes("locked") ? null : false;
}

/** RFC 3339 only. Without a zone it is UTC, never this machine's. */
function parseDate(text: string | null | undefined): string | null {
  const [, day, time = "00:00:00", zone = "Z"] =
    /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:\d\d:\d\d(?:\.\d+)?))?(Z|[+-]\d\d:?\d\d)?$/i.exec(text ?? "") ??
    [];
  const date = new Date(`${day}T${time}${zone}`);
  return day && date.getUTCFullYear() > 1985 ? date.toISOString() : null;
}
