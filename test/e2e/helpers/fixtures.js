const playwright = require("@playwright/test");
const { collectProblems } = require("./problems");

const { expect } = playwright;

const test = playwright.test.extend({
  /** Fails the test unless the list ends empty. A test that expects an entry removes it. */
  problems: [
    async ({ page }, runTest) => {
      const problems = collectProblems(page);
      await runTest(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

module.exports = { expect, test };
