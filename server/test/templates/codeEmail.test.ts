import { describe, expect, it } from 'vitest';
import { locales } from '../../src/i18n/locales.js';
import { renderCodeEmail } from '../../src/templates/codeEmail.js';

function renderEmail({ locale = 'en', purpose = 'signUp' } = {}) {
  return renderCodeEmail(locale, { purpose, code: '048213', lifetimeMinutes: 15 });
}

describe('renderCodeEmail', () => {
  it.each(locales)('has the code in the subject and both parts in %s', (locale) => {
    expect(renderEmail({ locale })).toMatchObject({
      subject: expect.stringContaining('048213'),
      text: expect.stringMatching(/^048213$/m),
      html: expect.stringContaining('>048213<'),
    });
  });

  it.each([
    ['signUp', 'Welcome to Kabino'],
    ['passwordReset', 'Reset your password'],
    ['emailVerification', 'Confirm your email address'],
  ])('has its own heading for purpose %s', (purpose, expectedHeading) => {
    expect(renderEmail({ purpose }).text).toContain(expectedHeading);
  });

  it('states the lifetime of the code', () => {
    expect(renderEmail().text).toContain('for 15 minutes');
  });

  it('declares the language of the HTML part', () => {
    expect(renderEmail({ locale: 'nb' }).html).toContain('<html lang="nb">');
  });
});
