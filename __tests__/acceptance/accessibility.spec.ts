import AxeBuilder from '@axe-core/playwright';
import { startFleetPreview } from '../../dev/screenshots/startFleetPreview';
import { visitEveryScreen } from '../../dev/screenshots/visitEveryScreen';
import { createPhone } from '../../dev/stack';
import { expect, test } from './support/fixtures';
import { getPreviewDirectory } from './support/previewDirectory';

const SMALLEST_VIEWPORT = { width: 320, height: 568 };
const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
const CONTROL_SELECTOR = 'input, textarea, [role=button], [role=radio], [role=switch], [role=tab]';

const listAxeViolations = async page => {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_AA_TAGS).analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
};

const listSmallControls = page =>
  page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(controls =>
      controls
        .filter(control => Math.min(control.offsetWidth, control.offsetHeight) < 44)
        .map(control => control.ariaLabel ?? control.textContent),
    );

test('every screen is accessible on the smallest phone', async ({ browser, cleanup }, {
  project,
}) => {
  test.slow();
  const previewUrl = await startFleetPreview(cleanup, getPreviewDirectory(project));
  const phone = await createPhone(browser, previewUrl, { viewport: SMALLEST_VIEWPORT });
  cleanup.addResource(phone);

  await visitEveryScreen(phone, async screenName => {
    expect.soft(await listAxeViolations(phone.page), `axe on ${screenName}`).toEqual([]);
    expect.soft(await listSmallControls(phone.page), `targets on ${screenName}`).toEqual([]);
  });

  expect(phone.consoleErrors).toEqual([]);
});
