import { clsx } from "clsx";
import { extendTailwindMerge } from "tailwind-merge";
import { radii, textStyles } from "./theme.js";

const mergeClassNames = extendTailwindMerge({
  extend: {
    theme: { borderRadius: Object.keys(radii) },
    classGroups: { "font-size": [{ text: Object.keys(textStyles) }] },
  },
});

/** Joins conditional Tailwind classes. Of two classes that set the same property, the later one is kept. */
export function joinClassNames(...classNames) {
  return mergeClassNames(clsx(classNames));
}
