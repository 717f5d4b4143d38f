import type { VerificationPurpose } from '../db/schema/accounts.js';
import type { MailContent } from '../gateways/mailGateway.js';
import type { Locale } from '../i18n/locales.js';
import { getTranslator } from '../i18n/translator.js';
import { compileEmailTemplate } from './emailLayout.js';

interface CodeEmailInput {
  purpose: VerificationPurpose;
  code: string;
  lifetimeMinutes: number;
}

const renderEmail = compileEmailTemplate({
  html: `
    <p class="panel" style="margin:0 0 20px;padding:18px 0 18px 8px;border-radius:12px;background:#F3F5F8;font-size:34px;font-weight:700;letter-spacing:8px;text-align:center">{{code}}</p>
    <p class="secondary" style="margin:0;color:#5A6672;font-size:14px">{{validity}}</p>`,
  text: `{{code}}

{{validity}}`,
});

export function renderCodeEmail(
  locale: Locale,
  { purpose, code, lifetimeMinutes }: CodeEmailInput,
): MailContent {
  const t = getTranslator(locale);
  return renderEmail(locale, {
    subject: t(`codeEmail.${purpose}.subject`, { code }),
    heading: t(`codeEmail.${purpose}.heading`),
    introduction: t(`codeEmail.${purpose}.instruction`),
    code,
    validity: t('codeEmail.validity', { minuteCount: lifetimeMinutes }),
    footer: t('codeEmail.footer'),
  });
}
