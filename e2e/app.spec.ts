import { spawn } from "node:child_process";
import { once } from "node:events";
import { expect, test } from "@playwright/test";

let demo;
test.afterAll(() => demo.kill());

test("sign in by link, read the findings, add a host and a domain, and acknowledge", async ({
  page,
}) => {
  demo = spawn(process.execPath, ["apps/server/demo/main.ts"], {
    env: { PORT: "0" },
    stdio: ["ignore", "pipe", "ignore"],
  });
  const [banner] = await once(demo.stdout, "data");
  await page.goto(/http\S+#token=\w+/.exec(banner)[0]);
  const button = (name) => page.getByRole("button", { name, exact: true }).last();
  const shot = (name) => page.screenshot({ path: test.info().outputPath(`${name}.png`) });

  await expect(button("4 need attention, 21 fine")).toBeVisible();
  expect(page.url()).not.toContain("token");
  await shot("list");
  await page.getByText("example-bakery-shop.com").click();
  await expect(page.getByText("is down: it answers with HTTP 503.")).toBeVisible();
  await page.setViewportSize({ width: 1280, height: 800 });
  await expect(button("Add domain")).toBeVisible();
  await shot("wide");
  await page.setViewportSize({ width: 390, height: 844 });
  await button("Add").click();
  await expect(page.getByText("www.example-bakery-shop.com has no website.")).toBeVisible();
  await page.emulateMedia({ colorScheme: "dark" });
  await shot("detail");

  await button("Close").click();
  await button("Add domain").click();
  await page.getByLabel("Name or link").fill("co.uk");
  await button("Watch it").click();
  await expect(page.getByRole("alert")).toContainText("not a domain");
  await shot("add");
  await page.getByLabel("Name or link").fill("https://Unregistered.com/");
  await button("Watch it").click();
  await expect(page.getByText("unregistered.com is not registered.")).toBeVisible();
  await button("Delete domain").click();
  await shot("delete");
  await button("Delete for good").click();
  await expect(button("4 need attention, 21 fine")).toBeVisible();

  await page.getByText("Alerts", { exact: true }).click();
  await expect(button("Acknowledge")).toBeVisible();
  await shot("alerts");
  await button("Acknowledge all").click();
  await expect(button("Acknowledge")).toBeHidden();
});
