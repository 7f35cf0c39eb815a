import { assessDmarc } from "@monitor/core/mail/dmarc";
import type { MailObservation } from "@monitor/core/mail/judge";
import { DialError, failureOf } from "../network/dial-error.ts";
import type { Network } from "../network/network.ts";
import { assessSpf } from "./spf.ts";

export async function probeMail({ resolver }: Network, name: string): Promise<MailObservation> {
  let error: string | null = null;
  const unknown = (cause: unknown) => {
    error = failureOf(cause);
    return null;
  };
  const apex = await resolver.txt(name).catch(unknown);
  // A domain that does not exist is not missing its records.
  if (apex?.absent) unknown(new DialError("no-address"));
  if (error) return { spf: null, dmarc: null, error };

  const [spf, dmarc] = await Promise.all([
    assessSpf(resolver, name).catch(unknown),
    resolver
      .txt(`_dmarc.${name}`)
      .then(({ records }) => assessDmarc(records.map((it) => it.join(""))), unknown),
  ]);
  return { spf, dmarc, error };
}
