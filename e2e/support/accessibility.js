const axe = require('axe-core');

const FAILING_IMPACTS = ['serious', 'critical'];

/** Returns one `{rule, html, reason}` for each serious or critical axe-core finding on `page`. */
async function findSeriousViolations(page) {
  if (await page.evaluate(() => !window.axe)) {
    await page.evaluate(axe.source);
  }
  const violations = await page.evaluate(
    async () =>
      (await window.axe.run({ resultTypes: ['violations'] })).violations
  );
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({
        rule: id,
        html,
        reason: failureSummary,
      }))
    );
}

module.exports = { findSeriousViolations };
