import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** The rules that mean the same on a phone; the rest concern web documents. */
const AXE_RULES = [
  'color-contrast',
  'button-name',
  'label',
  'aria-roles',
  'aria-command-name',
  'aria-toggle-field-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'role-img-alt',
  'nested-interactive',
];

const MIN_TARGET_SIZE = 44;
/** Seven weekdays share one row on a 320 pt phone. */
const MIN_TARGET_WIDTH = 36;

const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';

/** Contrast, role, label and target-size problems of what is on the screen. */
export async function findAccessibilityProblems(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withRules(AXE_RULES)
    .setLegacyMode()
    .analyze();
  const smallTargets = await page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, [minWidth, minHeight]) =>
      controls
        .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
        .map((control) => ({ control, box: control.getBoundingClientRect() }))
        .filter(({ box }) => Math.round(box.width) < minWidth || Math.round(box.height) < minHeight)
        .map(
          ({ control, box }) =>
            `target-size: ${control.ariaLabel ?? control.textContent} is ${Math.round(box.width)}×${Math.round(box.height)}`,
        ),
    [MIN_TARGET_WIDTH, MIN_TARGET_SIZE],
  );
  const ruleViolations = violations.flatMap(({ id, nodes }) =>
    nodes.map(
      (node) =>
        `${id}: ${node.html.replace(/ (class|style|dir)="[^"]*"/g, '').slice(0, 120)} ${node.any[0]?.message.slice(0, 140) ?? ''}`,
    ),
  );
  return [...ruleViolations, ...smallTargets];
}
