import type { Locale } from '../i18n/locales.js';
import { getTranslator } from '../i18n/translator.js';
import { translateInviteSummary, type InviteSummary } from './inviteSummary.js';
import { compilePageTemplate } from './pageLayout.js';

const renderPendingPage = compilePageTemplate(`
  <p>{{introduction}}</p>
  <p class="panel"><strong>{{roleLabel}}</strong> <span class="secondary">{{roleDescription}}</span></p>
  <a class="button" href="app.kabino://invite/{{token}}">{{action}}</a>
  <p class="secondary divided">{{tokenHint}}</p>
  <code class="panel token">{{token}}</code>`);

const renderExpiredPage = compilePageTemplate(`
  <p>{{explanation}}</p>
  <p class="secondary divided">{{memberHint}}</p>
  <a class="button" href="app.kabino://">{{action}}</a>`);

export function renderInvitePage(locale: Locale, summary: InviteSummary): string {
  const t = getTranslator(locale);
  return renderPendingPage(locale, {
    ...translateInviteSummary(locale, summary),
    action: t('invitePage.action'),
    tokenHint: t('invitePage.tokenHint'),
  });
}

/** Also covers unknown, used and cancelled tokens, and names no property or person. */
export function renderExpiredInvitePage(locale: Locale): string {
  const t = getTranslator(locale);
  return renderExpiredPage(locale, {
    heading: t('invitePage.expired.heading'),
    explanation: t('invitePage.expired.explanation'),
    memberHint: t('invitePage.expired.memberHint'),
    action: t('invitePage.action'),
  });
}
