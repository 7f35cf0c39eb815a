import path from "node:path";

// The package's bundle lies in dist/ beside src/, so both find these in the same places.
const here = import.meta.dirname;

export const webDir = path.join(here, "../../mobile/dist");
export const databaseThread = path.join(
  here,
  `db/embedded/thread${path.extname(import.meta.filename)}`,
);
