const { colors, radii, textStyles } = require("./src/components/theme.js");

const toKebabCase = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
const mapTokens = (tokens, mapValue) =>
  Object.fromEntries(Object.entries(tokens).map(([name, value]) => [toKebabCase(name), mapValue(value)]));

module.exports = {
  content: { relative: true, files: ["./App.js", "./src/**/*.js", "./dev/**/*.js"] },
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    extend: {
      colors: mapTokens(colors, (color) => color),
      borderRadius: mapTokens(radii, (radius) => `${radius}px`),
      fontSize: mapTokens(textStyles, ({ fontSize, lineHeight }) => [`${fontSize}px`, `${lineHeight}px`]),
    },
  },
};
