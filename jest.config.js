const babel = {
  babelrc: false,
  configFile: false,
  presets: ["@babel/preset-typescript"],
  plugins: [
    "@babel/plugin-syntax-import-attributes",
    "babel-plugin-transform-import-meta",
    "@babel/plugin-transform-export-namespace-from",
    "@babel/plugin-transform-dynamic-import",
    "@babel/plugin-transform-modules-commonjs",
  ],
};

// These ship only as ES modules, which jest cannot load without a Node flag.
const esmPackages =
  "kysely|pg-boss|serialize-error|non-error|p-limit|yocto-queue|env-paths|is-safe-filename|commander|tr46|fast-check|pure-rand|@peculiar|asn1js";

export default {
  testTimeout: 60_000,
  projects: [
    {
      displayName: "server",
      testEnvironment: "node",
      roots: ["<rootDir>/apps/server", "<rootDir>/packages"],
      testMatch: ["**/*.test.ts"],
      transform: { "\\.(ts|m?js)$": ["babel-jest", babel] },
      transformIgnorePatterns: [`/node_modules/(?!(${esmPackages})/)`],
    },
  ],
};
