import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import net from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { mint } from "@monitor/testbed/authority";

export async function until(what, condition) {
  for (let tries = 0; tries < 300; tries++) {
    if (await condition().catch(() => false)) return;
    await sleep(250);
  }
  throw new Error(`Gave up waiting for ${what}`);
}

/** nsd, unbound and nginx on their real ports. It must run in a network namespace of its own. */
export async function startInternet(rdapAnswer) {
  execFileSync("ip", ["link", "set", "lo", "up"]);
  const dir = fs.mkdtempSync(path.join(tmpdir(), "real-servers-"));
  const children = [];
  function file(name, text) {
    fs.writeFileSync(path.join(dir, name), text);
    return path.join(dir, name);
  }
  async function start(command, args, host, port) {
    const child = spawn(command, args, { stdio: "ignore" });
    children.push(child);
    await until(command, () => {
      const socket = net.connect(port, host);
      return once(socket, "connect").then(() => socket.destroy());
    });
    return child;
  }

  function nsd(address, zone, records) {
    const zonefile = file(
      `${address}.zone`,
      `$TTL 60\n${zone} SOA ns. admin. 1 60 60 60 60\n${records.join("\n")}\n`,
    );
    const config = `server:\n ip-address: ${address}\n username: ""\n database: ""\n pidfile: ""\n xfrdfile: ""\n zonelistfile: ""
remote-control:\n control-enable: no\nzone:\n name: "${zone}"\n zonefile: "${zonefile}"\n`;
    return start("nsd", ["-d", "-c", file(`${address}.conf`, config)], address, 53);
  }
  const com = ["com. NS ns.com.", "ns.com. A 127.0.0.3"];
  const example = ["example.com. NS ns.example.com.", "ns.example.com. A 127.0.0.4"];
  await nsd("127.0.0.2", ".", [". NS ns.", "ns. A 127.0.0.2", ...com]);
  await nsd("127.0.0.3", "com.", [...com, ...example, "rdap.verisign.com. A 127.0.0.5"]);
  await nsd("127.0.0.4", "example.com.", [
    ...example,
    "@ A 127.0.0.6",
    '@ TXT "v=spf1 " "-all"',
    '_dmarc TXT "v=DMARC1; p=none"',
  ]);

  const unbound = `server:\n interface: 127.0.0.1\n username: ""\n chroot: ""\n pidfile: ""\n do-not-query-localhost: no
 module-config: iterator\nstub-zone:\n name: "."\n stub-addr: 127.0.0.2\n`;
  await start("unbound", ["-d", "-c", file("unbound.conf", unbound)], "127.0.0.1", 53);

  const root = await mint("Test Root");
  const leaf = await mint("example.com", {
    names: ["example.com", "rdap.verisign.com"],
    issuer: root,
  });
  function nginx(address, serving) {
    const config = `daemon off; master_process off; pid ${dir}/${address}.pid; events {}
http { access_log off; server { listen ${address}:443 ssl; ssl_certificate ${file("cert", leaf.cert)};
ssl_certificate_key ${file("key", leaf.key)}; ${serving} } }`;
    return start("nginx", ["-e", "stderr", "-c", file(`${address}.conf`, config)], address, 443);
  }
  await nginx(
    "127.0.0.5",
    `location = /com/v1/domain/example.com { alias ${file("rdap.json", rdapAnswer)}; }`,
  );

  return {
    env: {
      PATH: process.env.PATH,
      MONITOR_DATA_DIR: path.join(dir, "data"),
      MONITOR_DNS_SERVERS: "127.0.0.1",
      MONITOR_ALLOW_NETWORKS: "127.0.0.0/8",
      MONITOR_CANARIES: "https://rdap.verisign.com",
      MONITOR_CHECK_INTERVAL: "5",
      NODE_EXTRA_CA_CERTS: file("root.pem", root.cert),
    },
    children,
    startSite: () => nginx("127.0.0.6", "return 200;"),
    async stop() {
      const running = children.filter((child) => child.kill());
      await Promise.all(running.map((child) => once(child, "exit")));
      fs.rmSync(dir, { recursive: true, force: true });
    },
  };
}
