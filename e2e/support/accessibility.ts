import { AxeBuilder } from '@axe-core/playwright';
import { TOUCH_TARGET_SIZE } from '../../src/theme/tokens';

const AXE_RULES = [
  'color-contrast',
  'button-name',
  'label',
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
];

/** Describes each text below 4.5:1 contrast, unnamed control and touch target below 48 pt. */
export async function findAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude('iframe')
    // Tape and ladder labels fade out at their edges by design.
    .exclude('[data-testid$=-label]')
    .exclude('[data-testid=pitch-ladder]')
    .withRules(AXE_RULES)
    .analyze();
  const ruleViolations = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html.slice(-120)}`),
  );
  return [...ruleViolations, ...(await findSmallTargets(page))];
}

function findSmallTargets(page) {
  return page.locator('button, [role=radio], [role=switch]').evaluateAll(
    (controls, minimumSize) =>
      controls.flatMap((control) => {
        const { width, height } = control.getBoundingClientRect();
        if (width === 0 || Math.min(width, height) > minimumSize - 0.5) return [];
        return [`target-size: ${width}×${height} ${control.ariaLabel ?? control.textContent}`];
      }),
    TOUCH_TARGET_SIZE,
  );
}

/** Imitates the system font size, which the browser preview ignores. */
export function scaleText(page, fontScale) {
  return page.evaluate((scale) => {
    // The texts that ignore the system font size, icons and instruments, are the unselectable ones.
    const fixedTextSelector = [...document.styleSheets]
      .flatMap((styleSheet) => [...styleSheet.cssRules])
      .filter((rule) => rule.style?.userSelect === 'none')
      .map((rule) => rule.selectorText)
      .join();
    for (const text of document.querySelectorAll(`div[dir=auto]:not(${fixedTextSelector}), h1`)) {
      const { fontSize, lineHeight } = getComputedStyle(text);
      text.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      if (lineHeight !== 'normal') text.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }, fontScale);
}
