import type { Endpoint } from "@monitor/core/api/endpoint";
import Toast from "react-native-toast-message";
import useSWR, { mutate } from "swr";
import { call, type Request } from "./client.ts";
import { useSession } from "./session.ts";

const REFRESH_MS = 3000;

/** The token is in the key, so that one account never sees another's cache. */
export function useResource<E extends Endpoint>(endpoint: E, request?: Request<E>) {
  const session = useSession();
  return useSWR(session && [session.token, endpoint.path, request], () => call(endpoint, request), {
    refreshInterval: REFRESH_MS,
  });
}

/** Every write goes through here, and refreshes what is on show. */
export async function write<E extends Endpoint>(endpoint: E, request?: Request<E>) {
  const result = await call(endpoint, request);
  void mutate(() => true);
  return result;
}

export const toastError = (error: Error) => Toast.show({ type: "error", text1: error.message });
