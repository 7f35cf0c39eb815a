// Everything is inlined but the root package's dependencies, which carry binaries.
export default {
  entry: {
    main: "apps/server/src/main.ts",
    "db/embedded/thread": "apps/server/src/db/embedded/thread.ts",
  },
  outDir: "apps/server/dist",
  platform: "node",
  logLevel: "warn",
};
