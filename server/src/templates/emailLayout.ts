import sharp from 'sharp';
import type { MailContent } from '../gateways/mailGateway.js';
import type { Locale } from '../i18n/locales.js';
import { getTranslator } from '../i18n/translator.js';
import { LOGO_SVG } from './artwork.js';
import { compileHtmlTemplate, compileTextTemplate } from './compileTemplate.js';

interface EmailValues extends Record<string, string> {
  subject: string;
  heading: string;
  introduction: string;
  footer: string;
}

type EmailTemplate = (locale: Locale, values: EmailValues) => MailContent;

// Mail clients drop SVG and block remote images, so the logo is an attached PNG.
const logoImage = {
  cid: 'logo@kabino',
  filename: 'kabino.png',
  content: await sharp(Buffer.from(LOGO_SVG)).resize(96).png().toBuffer(),
};

// Tables and inline styles are the only layout that every mail client supports.
function wrapHtmlBody(bodySource: string): string {
  return `<!doctype html>
<html lang="{{locale}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{{subject}}</title>
  <style>
    @media (prefers-color-scheme: dark) {
      .page { background: #0E1114 !important; }
      .card { background: #1A1F24 !important; color: #EEF1F4 !important; }
      .panel { background: #262D35 !important; }
      .secondary { color: #9AA5AF !important; }
      .button { background: #5AA7F2 !important; color: #06182B !important; }
    }
  </style>
</head>
<body class="page" style="margin:0;padding:24px 12px;background:#F3F5F8">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
    style="max-width:520px;table-layout:fixed;overflow-wrap:break-word;font:16px/1.5 Inter,-apple-system,'Segoe UI',Roboto,Arial,sans-serif">
    <tr>
      <td style="padding:20px 28px;border-radius:16px 16px 0 0;background:#17559A;color:#FFFFFF;font-size:24px;font-weight:700">
        <img src="cid:${logoImage.cid}" width="32" height="32" alt="" style="margin-right:6px;vertical-align:-6px">
        Kabino
      </td>
    </tr>
    <tr>
      <td class="card" style="padding:28px;border-radius:0 0 16px 16px;background:#FFFFFF;color:#141A20">
        <h1 style="margin:0 0 12px;font-size:24px;line-height:1.25">{{heading}}</h1>
        <p style="margin:0 0 20px">{{introduction}}</p>
        ${bodySource}
      </td>
    </tr>
    <tr>
      <td class="secondary" align="center" style="padding:20px 28px;color:#5A6672;font-size:13px">
        <p style="margin:0 0 12px">{{footer}}</p>
        <p style="margin:0"><strong>Kabino</strong> · {{tagline}}</p>
      </td>
    </tr>
  </table>
</body>
</html>`;
}

function wrapTextBody(bodySource: string): string {
  return `{{heading}}

{{introduction}}

${bodySource}

{{footer}}

Kabino · {{tagline}}
`;
}

/** Compiles the Handlebars sources of an email's two parts inside the branded layout. */
export function compileEmailTemplate(bodySources: { html: string; text: string }): EmailTemplate {
  const renderHtml = compileHtmlTemplate(wrapHtmlBody(bodySources.html));
  const renderText = compileTextTemplate(wrapTextBody(bodySources.text));

  return (locale, emailValues) => {
    const values = { ...emailValues, locale, tagline: getTranslator(locale)('tagline') };
    return {
      subject: values.subject,
      html: renderHtml(values),
      text: renderText(values),
      inlineImages: [logoImage],
    };
  };
}
