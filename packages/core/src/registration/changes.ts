import { type Finding, finding } from "../findings.ts";
import type { RegistrationRecord } from "./observation.ts";

/** Only what both records state can have changed. */
export function changesBetween(old: RegistrationRecord, fresh: RegistrationRecord): Finding[] {
  const changes: Finding[] = [];
  if (old.transferLocked && fresh.transferLocked === false)
    changes.push(finding("domain.lock-removed"));
  if (old.dnssec && fresh.dnssec === false) changes.push(finding("domain.dnssec-disabled"));
  if (registrarDiffers(old, fresh)) {
    changes.push(finding("domain.registrar-changed", { from: old.registrar, to: fresh.registrar }));
  }
  const [from, to] = [old.nameservers, fresh.nameservers];
  if (from.length > 0 && to.length > 0 && from.join() !== to.join()) {
    changes.push(finding("domain.nameservers-changed", { from, to }, `nameservers:${to}`));
  }
  return changes;
}

function registrarDiffers(old: RegistrationRecord, fresh: RegistrationRecord): boolean {
  if (old.registrarId && fresh.registrarId) return old.registrarId !== fresh.registrarId;
  const [before, after] = [old, fresh].map((it) =>
    it.registrar?.toLowerCase().replace(/[\s.,]/g, ""),
  );
  return Boolean(before && after && before !== after);
}

/** An absent field keeps its last known value, so that a later change is still noticed. */
export function nextBaseline(
  old: RegistrationRecord | null,
  fresh: RegistrationRecord,
): RegistrationRecord {
  const named = fresh.registrar || fresh.registrarId ? fresh : (old ?? fresh);
  return {
    expiresAt: fresh.expiresAt ?? old?.expiresAt ?? null,
    registrar: named.registrar,
    registrarId: named.registrarId,
    statuses: fresh.transferLocked === null && old ? old.statuses : fresh.statuses,
    transferLocked: fresh.transferLocked ?? old?.transferLocked ?? null,
    dnssec: fresh.dnssec ?? old?.dnssec ?? null,
    nameservers: fresh.nameservers.length > 0 ? fresh.nameservers : (old?.nameservers ?? []),
  };
}
