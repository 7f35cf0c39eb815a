import { useSyncExternalStore } from "react";
import * as v from "valibot";
// Without an extension, so that the web build takes its twin.
import { getItem, setItem } from "./secret-store";

const KEY = "session";
const Stored = v.fallback(
  v.nullable(
    v.pipe(v.string(), v.parseJson(), v.object({ server: v.string(), token: v.string() })),
  ),
  null,
);

let session = v.parse(Stored, getItem(KEY));
const listeners = new Set<() => void>();

export const getSession = () => session;

export function setSession(next: typeof session): void {
  session = next;
  setItem(KEY, JSON.stringify(next));
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useSession = () => useSyncExternalStore(subscribe, getSession);
