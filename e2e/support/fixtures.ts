import { AxeBuilder } from '@axe-core/playwright';
import { test as baseTest, expect } from '@playwright/test';
import { TEST_NOW } from '../../test/builders';
import { serializeCollections } from '../../test/serializeCollections';
import { scaleText } from './scaleText';

const TRANSITION_MS = 400;

function createAppDriver(page, textScale, projectName) {
  const getByRole = (role, name) =>
    page.getByRole(role, { name, exact: true }).filter({ visible: true });
  return {
    getByRole,
    // An inactive tab stays in the document, behind the active one.
    getByText: (text) =>
      page
        .getByText(text, { exact: true })
        .and(page.locator(':visible:not([aria-hidden="true"] *)')),
    press: (name, role = 'button') => getByRole(role, name).click(),
    openTab: (name) => getByRole('tab', name).click(),
    typeText: (label, text) => getByRole('textbox', label).fill(text),

    /** Opens a dev `scenario`, or real storage that holds `collections`. The clock runs from `now`. */
    async open({ scenario, collections = {}, now = TEST_NOW } = {}) {
      await page.clock.install({ time: now });
      await page.addInitScript((values) => {
        if (sessionStorage.getItem('isSeeded')) return;
        sessionStorage.setItem('isSeeded', 'true');
        for (const [key, value] of Object.entries(values)) localStorage.setItem(key, value);
      }, serializeCollections(collections));
      await page.goto(scenario ? `/?scenario=${scenario}` : '/');
      await page.getByRole('heading').first().waitFor();
    },

    /** Makes every later write to real storage fail. */
    rejectWrites: () =>
      page.evaluate(() => {
        Storage.prototype.setItem = () => {
          throw new Error('Injected write failure');
        };
      }),

    /** Saves a screenshot, and fails on a serious accessibility violation. */
    async capture(name) {
      await page.waitForTimeout(TRANSITION_MS);
      if (textScale !== 1) await page.evaluate(scaleText, textScale);
      const deviceName = projectName.replace('screenshots-', '');
      await page.screenshot({ path: `screenshots/${deviceName}/${name}.png` });
      if (deviceName !== '390x844') return;
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const seriousViolations = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
      expect.soft(seriousViolations, `axe violations in ${name}`).toEqual([]);
    },
  };
}

/** Every test fails on a console error or on a request that leaves localhost. */
export const test = baseTest.extend({
  insets: [{ top: 0, bottom: 0 }, { option: true }],
  textScale: [1, { option: true }],

  app: async ({ page, insets, textScale }, provideFixture, testInfo) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.message}`));
    page.on('console', (message) => {
      if (message.type() === 'error') problems.push(`Console error: ${message.text()}`);
    });
    page.on('request', (request) => {
      const { protocol, hostname } = new URL(request.url());
      const isExternal = protocol.startsWith('http') && hostname !== 'localhost';
      if (isExternal) problems.push(`External request: ${request.url()}`);
    });
    const devToolsSession = await page.context().newCDPSession(page);
    await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets });

    await provideFixture(createAppDriver(page, textScale, testInfo.project.name));
    expect(problems).toEqual([]);
  },
});

export { expect };
