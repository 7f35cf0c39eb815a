import { toIso } from "@monitor/core/time";

export interface Registration {
  expiresAt: number;
  statuses: string[];
  registrar: string;
  dnssec: boolean;
  nameservers: string[];
  /** Anything but 200 stands in for the record. */
  httpStatus: number;
}

export function rdapRecord(
  name: string,
  { expiresAt, statuses, registrar, dnssec, nameservers }: Registration,
) {
  return {
    objectClassName: "domain",
    ldhName: name.toUpperCase(),
    status: statuses,
    events: [{ eventAction: "expiration", eventDate: toIso(expiresAt) }],
    entities: [{ roles: ["registrar"], vcardArray: ["vcard", [["fn", {}, "text", registrar]]] }],
    secureDNS: { delegationSigned: dnssec },
    nameservers: nameservers.map((it) => ({ ldhName: it.toUpperCase() })),
  };
}
