const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

/** A layer may import only from the layers after it. */
const LAYERS = ["./app", "./src/components", "./src/hooks", "./src/api", "./src/utils"];

/** Node has these, so no test notices that Hermes lacks them. */
const MISSING_FROM_HERMES = [
  { property: "toSorted" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  ...["RelativeTimeFormat", "PluralRules", "ListFormat", "Segmenter"].map((property) => ({
    object: "Intl",
    property,
  })),
];

module.exports = defineConfig([
  { ignores: ["**/dist", "**/.expo", "test-results", "android", "ios"] },
  expoConfig,
  {
    rules: {
      "object-shorthand": "error",
      curly: ["error", "multi-line"],
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", ["parent", "sibling"]],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["index.tsx", "app/**", "src/**"],
    ignores: ["**/*.test.ts"],
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          zones: ["./index.tsx", ...LAYERS].map((target, index) => ({
            target,
            from: ["./dev", "./test", ...LAYERS.slice(0, Math.max(index - 1, 0))],
          })),
        },
      ],
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "max-lines-per-function": ["error", { max: 100, skipBlankLines: true, skipComments: true }],
      "no-restricted-globals": [
        "error",
        { name: "parseFloat", message: "It reads a prefix. Use parseLength." },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector: "JSXExpressionContainer > Literal[value=' ']",
          message: "React Native refuses text outside a Text.",
        },
      ],
      "no-restricted-properties": [
        "error",
        ...MISSING_FROM_HERMES.map((entry) => ({ ...entry, message: "Hermes lacks it." })),
      ],
    },
  },
  {
    files: ["src/utils/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ regex: "^(react|expo|@expo)", message: "src/utils is pure TypeScript." }] },
      ],
    },
  },
]);
