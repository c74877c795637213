/** Writes the licence and copyright notice of each production dependency to the list that Settings shows. */
import { readdirSync, readFileSync, writeFileSync } from "node:fs";

const ROOT_URL = new URL("../", import.meta.url);
const COPYRIGHT_PATTERN = /^\W*(Copyright (?:\(c\)|©|\d{4}).*)$/im;

const readText = (path) => readFileSync(new URL(path, ROOT_URL), "utf8");

function describeLibrary(name) {
  const directory = `node_modules/${name}/`;
  const { license } = JSON.parse(readText(`${directory}package.json`));
  const licenseFileName = readdirSync(new URL(directory, ROOT_URL)).find((fileName) => /^licen[cs]e/i.test(fileName));
  const copyright = licenseFileName && COPYRIGHT_PATTERN.exec(readText(directory + licenseFileName))?.[1].trim();
  return { name, license, copyright };
}

const libraries = Object.keys(JSON.parse(readText("package.json")).dependencies).map(describeLibrary);
writeFileSync(new URL("src/screens/settings/libraries.json", ROOT_URL), `${JSON.stringify(libraries, null, 2)}\n`);
