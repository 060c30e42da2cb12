import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";

/** Imports run one way between a package's layers: each may use only those after it. */
function layers(root, names) {
  return names.slice(1).map((name, index) => ({
    files: [`${root}/${name}/**`],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: names
            .slice(0, index + 1)
            .map((above) => `../**/${above}/*`),
        },
      ],
    },
  }));
}

export default defineConfig(
  globalIgnores([
    "**/dist",
    "**/.expo",
    ".runtime",
    "data",
    "test-results",
    "frontend/{ios,android}",
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ["error", "smart"],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["*/src/**/*.{ts,tsx}"],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-unsafe-argument": "error",
      "@typescript-eslint/no-unsafe-call": "error",
      "@typescript-eslint/no-unsafe-member-access": "error",
      "@typescript-eslint/no-unsafe-return": "error",
    },
  },
  {
    files: ["frontend/src/**"],
    plugins: { "react-hooks": reactHooks },
    rules: {
      "react-hooks/rules-of-hooks": "error",
      "react-hooks/exhaustive-deps": "error",
    },
  },
  {
    files: [
      "backend/reception/**",
      "bench/everyScreen/stopwatch.js",
      "frontend/public/**",
    ],
    languageOptions: {
      globals: { ...globals.browser, ...globals.serviceworker },
    },
  },
  {
    // Metro finds assets, and Jest its mocks, through require.
    files: ["frontend/**"],
    languageOptions: { globals: globals.jest },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    // Playwright reads a fixture's needs from its first parameter, even when it has none.
    files: ["e2e/**"],
    rules: {
      "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }],
    },
  },
  layers("backend/src", ["cli", "controller", "repository", "db"]),
);
