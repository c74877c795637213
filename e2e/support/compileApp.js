import { APP_URL } from "./environment.js";

/** Requests the app's bundle once, so that no test's timeout includes its compilation. */
export default async function compileApp() {
  const html = await (await fetch(APP_URL)).text();
  const [, bundlePath] = html.match(/<script src="([^"]+)"/);
  const response = await fetch(new URL(bundlePath, APP_URL));
  const bundleText = await response.text();
  if (!response.ok) throw new Error(`The app did not compile: ${bundleText.slice(0, 1000)}`);
}
