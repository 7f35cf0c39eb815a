import { PLAN_NAMES } from "@monitor/core/plans";
import { createNetwork } from "@monitor/probes/network/network";
import { Argument, Command, Option } from "commander";
import { OperatorError } from "./operator-error.ts";
import { readSettings } from "./settings.ts";
import { version } from "./version.ts";

const MISUSE = 3;

const settings = () => readSettings(process.env);
const accounts = () => import("./accounts/commands.ts");

const runUntilSignal = (command: "serve" | "work") => async () => {
  const { [command]: start } = await import("./serve.ts");
  const chosen = settings();
  const { close } = await start(chosen, createNetwork(chosen));
  const { promise: signalled, resolve } = Promise.withResolvers();
  process.on("SIGINT", resolve).on("SIGTERM", resolve);
  await signalled.then(close);
};

const program = new Command("domain-monitor")
  .description("Watches domains, certificates, DNS, mail records and uptime")
  .version(version)
  .exitOverride(({ exitCode }) => process.exit(exitCode && MISUSE));

program.command("serve").description("run the API and a worker").action(runUntilSignal("serve"));
program.command("worker").description("run a worker alone").action(runUntilSignal("work"));
program
  .command("check [names...]")
  .description("run every check once; exits 0 ok, 1 warning, 2 critical, 3 unknown or misuse")
  .option("--file <file>", "read names from a file")
  .option("--json", "print JSON")
  .action(async (names, options) => {
    const { runCheck } = await import("./check/command.ts");
    const chosen = settings();
    const { output, warning, exitCode } = await runCheck(
      { names, ...options },
      chosen,
      createNetwork(chosen),
    );
    console.log(output);
    if (warning) console.error(warning);
    process.exitCode = exitCode;
  });

const user = program.command("user").description("manage accounts");
user
  .command("add <email>")
  .description("make an account")
  .addOption(new Option("--plan <plan>").choices(PLAN_NAMES))
  .action(async (email, { plan }) => (await accounts()).addUser(settings(), email, plan));
user
  .command("plan <email>")
  .description("change an account's plan")
  .addArgument(new Argument("<plan>").choices(PLAN_NAMES))
  .action(async (email, plan) => (await accounts()).setPlan(settings(), email, plan));
user
  .command("list")
  .description("list accounts")
  .action(async () => (await accounts()).listUsers(settings()));
user
  .command("link <email>")
  .description("print a one-time sign-in link")
  .action(async (email) => (await accounts()).printLink(settings(), email));
user
  .command("token <email>")
  .description("print a new API token")
  .action(async (email) => (await accounts()).printToken(settings(), email));

// The launcher holds the other end, so a launcher that is killed leaves no server behind.
process.on("disconnect", () => process.exit(1)).channel?.unref();

await program.parseAsync().catch((error) => {
  console.error(error instanceof OperatorError || error.syscall ? error.message : error);
  process.exitCode = MISUSE;
});
// Once the output is out, no check that still hangs may keep the process.
process.stdout.write("", () => process.exit());
