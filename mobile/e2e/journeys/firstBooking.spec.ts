import { getDateInMonth } from '../../test/support/dates';
import { createUniqueEmail } from '../../test/support/factories';
import { readMailedCode } from '../../test/support/outbox';
import { clickDay } from '../support/calendar';
import { clickButton } from '../support/clickButton';
import { expect, test } from '../support/fixtures';

test('signs up, creates a property and books nights', async ({ page, language }) => {
  const email = createUniqueEmail('sara');
  const fillField = (name: string, text: string) => page.getByRole('textbox', { name }).fill(text);

  await test.step('sign up', async () => {
    await page.goto('/');
    await clickButton(page, 'Create account');
    await fillField('Your name', 'Sara Lind');
    await fillField('Email', email);
    await clickButton(page, 'Send code');
    await expect(page.getByText('Check your email')).toBeVisible();
    await fillField('6-digit code', await readMailedCode(email));
    await fillField('New password', 'test-password');
    await clickButton(page, 'Create account');
  });

  await test.step('create a property', async () => {
    await clickButton(page, 'Add your first property');
    await fillField('Property name', 'Granbo');
    await clickButton(page, 'Next');
    await expect(page.getByText('Step 2 of 4')).toBeVisible();
    await clickButton(page, 'Skip');
    await expect(page.getByText('Step 3 of 4')).toBeVisible();
    await clickButton(page, 'Skip');
    await clickButton(page, 'Finish');
  });

  await test.step('book nights', async () => {
    await clickButton(page, 'Next month');
    await clickDay(page, language, getDateInMonth(1, 10));
    await clickDay(page, language, getDateInMonth(1, 14));
    await clickButton(page, 'Book');
    await clickButton(page, 'Save');
  });

  await expect(page.getByRole('button', { name: /^Sara Lind 10 – 14 .* 4 nights/ })).toBeVisible();
});
