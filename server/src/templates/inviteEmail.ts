import type { MailContent } from '../gateways/mailGateway.js';
import type { Locale } from '../i18n/locales.js';
import { getTranslator } from '../i18n/translator.js';
import { compileEmailTemplate } from './emailLayout.js';
import { translateInviteSummary, type InviteSummary } from './inviteSummary.js';

interface InviteEmailInput extends InviteSummary {
  email: string;
  pageUrl: string;
  lifetimeDays: number;
}

const renderEmail = compileEmailTemplate({
  html: `
    <p class="panel" style="margin:0 0 20px;padding:14px 16px;border-radius:12px;background:#F3F5F8">
      <strong>{{roleLabel}}</strong><br>
      <span class="secondary" style="color:#5A6672;font-size:14px">{{roleDescription}}</span>
    </p>
    <a class="button" href="{{pageUrl}}" style="display:block;padding:14px 16px;border-radius:12px;background:#1B66B5;color:#FFFFFF;font-weight:600;text-align:center;text-decoration:none">{{action}}</a>
    <p class="secondary" style="margin:24px 0 12px;color:#5A6672;font-size:14px">{{signInHint}}</p>
    <p class="secondary" style="margin:0 0 12px;color:#5A6672;font-size:14px">{{tokenHint}}</p>
    <p class="panel" style="margin:0;padding:12px;border-radius:8px;background:#F3F5F8;font:14px/1.5 Menlo,Consolas,monospace;text-align:center;word-break:break-all;-webkit-user-select:all;user-select:all">{{token}}</p>`,
  text: `{{roleLabel}}
{{roleDescription}}

{{action}}
{{pageUrl}}

{{signInHint}}

{{tokenHint}}
{{token}}`,
});

export function renderInviteEmail(locale: Locale, input: InviteEmailInput): MailContent {
  const t = getTranslator(locale);
  return renderEmail(locale, {
    ...translateInviteSummary(locale, input),
    action: t('inviteEmail.action'),
    pageUrl: input.pageUrl,
    signInHint: t('inviteEmail.signInHint', { email: input.email }),
    tokenHint: t('inviteEmail.tokenHint'),
    footer: t('inviteEmail.footer', { dayCount: input.lifetimeDays }),
  });
}
