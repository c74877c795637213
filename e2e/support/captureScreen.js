import path from "node:path";
import AxeBuilder from "@axe-core/playwright";
import { expect, test } from "@playwright/test";
import { ROOT_DIRECTORY } from "./environment.js";

/** A project or mission name of nearly the maximum length, in both scripts. */
export const LONG_NAME = "Riverside Logistics Park 滨江物流园 phase two, northern earthworks and haul road";

const SIZES = (process.env.SCREENSHOT_SIZES ?? "1280x800,820x1180,844x390,390x844").split(",");
/** Time for the layout's springs and the map's tiles after a resize. */
const SETTLE_DELAY_MS = 900;

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ["violations"], iframes: false })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, "").slice(0, 200)}`),
    );
}

/**
 * Saves screenshots/<language>/<name>-<size>.png at each size, and checks the screen with axe.
 * The locator `scrollTarget` is scrolled into view at each size.
 */
export async function captureScreen(page, name, { scrollTarget } = {}) {
  const originalSize = page.viewportSize();
  for (const size of SIZES) {
    const [width, height] = size.split("x").map(Number);
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(SETTLE_DELAY_MS);
    if (scrollTarget) {
      await scrollTarget.scrollIntoViewIfNeeded();
      await page.waitForTimeout(SETTLE_DELAY_MS);
    }
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, "screenshots", test.info().project.name, `${name}-${size}.png`),
    });
  }
  await page.setViewportSize(originalSize);
  await page.waitForTimeout(SETTLE_DELAY_MS);
  expect.soft(await findSeriousViolations(page), `axe on ${name}`).toEqual([]);
}
