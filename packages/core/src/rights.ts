/** Strongest first. */
export const ROLES = ["owner", "manager", "teammate"] as const;
export type Role = (typeof ROLES)[number];

const WEAKEST_ROLE_FOR = {
  /** See the domain, acknowledge its alerts and place it in one's own list. */
  read: "teammate",
  /** Edit notes and tags, and ask for a check. */
  annotate: "teammate",
  /** Change hosts, and how the domain is watched. */
  configure: "manager",
  /** Delete, share or hand over. */
  administer: "owner",
} as const satisfies Record<string, Role>;

export type Right = keyof typeof WEAKEST_ROLE_FOR;

export interface Access {
  role: Role;
  invited: boolean;
}

/** The one place that decides who may do what to a domain. An invitation only shows it. */
export function may({ role, invited }: Access, right: Right): boolean {
  if (invited) return right === "read";
  return ROLES.indexOf(role) <= ROLES.indexOf(WEAKEST_ROLE_FOR[right]);
}
