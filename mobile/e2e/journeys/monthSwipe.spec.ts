import { createFormatter } from '../../src/i18n/formatter';
import { getDateInMonth } from '../../test/support/dates';
import { clickButton } from '../support/clickButton';
import { expect, test } from '../support/fixtures';
import { dragTouchPoints } from '../support/touch';

const { formatDate } = createFormatter('en');

const SWIPES = [
  { monthName: 'next', monthOffset: 1, touchPath: { startX: 350, deltaX: -300 } },
  { monthName: 'previous', monthOffset: -1, touchPath: { startX: 50, deltaX: 300 } },
];

for (const { monthName, monthOffset, touchPath } of SWIPES) {
  test(`shows the ${monthName} month on a swipe`, async ({ page, signIn }) => {
    const date = getDateInMonth(monthOffset, 15);
    const day = page.getByRole('button', { name: formatDate(date, 'spokenDate') });
    await signIn('owner');
    await clickButton(page, /Solbakken/);
    await expect(day).toBeAttached();

    await dragTouchPoints(page, [touchPath]);

    await expect(page.getByRole('heading', { name: formatDate(date, 'monthYear') })).toBeVisible();
    await expect(day).toBeInViewport();
  });
}
