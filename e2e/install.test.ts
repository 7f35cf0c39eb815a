import assert from "node:assert/strict";
import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { test } from "node:test";

test("the packed tarball installs in an empty folder and serves the app", async (t) => {
  const cwd = fs.mkdtempSync(path.join(tmpdir(), "monitor-install-"));
  execFileSync("npm", ["pack", "--pack-destination", cwd], { stdio: "pipe" });
  execFileSync("npm", ["install", "--prefix", cwd, path.join(cwd, fs.readdirSync(cwd)[0])], {
    cwd,
    stdio: "pipe",
  });

  const env = { PATH: process.env.PATH, PORT: "0", MONITOR_DATA_DIR: path.join(cwd, "data") };
  const server = spawn("node_modules/.bin/domain-monitor", ["serve"], {
    cwd,
    env,
    stdio: ["ignore", "pipe", 2],
  });
  const exited = once(server, "exit");
  t.after(async () => {
    server.kill();
    await exited;
    fs.rmSync(cwd, { recursive: true });
  });

  const [banner] = await Promise.race([once(server.stdout, "data"), exited]);
  const [link] = /http\S+#token=\w+/.exec(banner);
  const [, script] = /<script src="([^"]+)"/.exec(await (await fetch(link)).text());
  assert.match((await fetch(new URL(script, link))).headers.get("content-type"), /javascript/);
});
