// Fails if an exported bundle contains a module from dev/ or test/. Usage: node .ci/checkBundles.mjs <export directory>
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const NON_PRODUCTION_SOURCE = /^\/?(dev|test|e2e|bench|server)\/|\.test\.js$/;

for (const platform of ["android", "ios"]) {
  const bundleDirectory = path.join(process.argv[2], "_expo/static/js", platform);
  const sources = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), "utf8")).sources)
    .map((source) => source.replace(process.cwd(), ""));
  if (!sources.includes("/App.js")) throw new Error(`The ${platform} source map does not list /App.js`);

  const forbiddenSources = sources.filter((source) => NON_PRODUCTION_SOURCE.test(source));
  if (forbiddenSources.length > 0) throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(", ")}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
