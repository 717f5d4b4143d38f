import type { Locale } from '../i18n/locales.js';
import { getTranslator } from '../i18n/translator.js';
import type { Role } from '../schemas/common.js';

export interface InviteSummary {
  inviterName: string;
  propertyName: string;
  role: Role;
  token: string;
}

type InviteSummaryText = Record<
  'subject' | 'heading' | 'introduction' | 'roleLabel' | 'roleDescription' | 'token',
  string
>;

/** Returns the template values that the invite email and the invite page share. */
export function translateInviteSummary(locale: Locale, summary: InviteSummary): InviteSummaryText {
  const t = getTranslator(locale);
  const inviterName = collapseWhitespace(summary.inviterName);
  const propertyName = collapseWhitespace(summary.propertyName);
  return {
    subject: t('inviteEmail.subject', { inviterName, propertyName }),
    heading: t('invite.heading', { propertyName }),
    introduction: t('invite.introduction', { inviterName }),
    roleLabel: t('invite.role', { roleName: t(`roles.${summary.role}.name`) }),
    roleDescription: t(`roles.${summary.role}.description`),
    token: summary.token,
  };
}

/** A line break in a name would otherwise start a forged paragraph in an email's text part. */
function collapseWhitespace(name: string): string {
  return name.replaceAll(/[\s\p{Cc}]+/gu, ' ');
}
