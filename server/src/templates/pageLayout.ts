import type { Locale } from '../i18n/locales.js';
import { getTranslator } from '../i18n/translator.js';
import { CABIN_SVG, LOGO_SVG } from './artwork.js';
import { compileHtmlTemplate } from './compileTemplate.js';

interface PageValues extends Record<string, string> {
  heading: string;
}

type PageTemplate = (locale: Locale, values: PageValues) => string;

const STYLESHEET = `
  :root {
    --page-top: #17559A; --page-bottom: #0C2C52; --surface: #FFFFFF; --panel: #F3F5F8;
    --border: #DFE4EA; --text: #141A20; --text-secondary: #5A6672;
    --accent: #1B66B5; --on-accent: #FFFFFF;
    --sky-top: #7DB8F5; --sky-bottom: #E3F0FB; --mountain: #8FA9C4; --hill: #5B9079;
    --forest: #22493B; --wall: #A8402F;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --page-top: #0E1114; --page-bottom: #0E1114; --surface: #1A1F24; --panel: #262D35;
      --border: #2A3138; --text: #EEF1F4; --text-secondary: #9AA5AF;
      --accent: #5AA7F2; --on-accent: #06182B;
      --sky-top: #1D62AB; --sky-bottom: #4390DC; --mountain: #245F9F; --hill: #1A4D87;
      --forest: #0C2C52; --wall: #133A69;
    }
  }
  * { box-sizing: border-box; margin: 0; }
  body {
    display: flex; flex-direction: column; align-items: center; justify-content: center; gap: 20px;
    min-height: 100vh; padding: 24px 16px; color: #FFFFFF; overflow-wrap: anywhere;
    background: var(--page-bottom) linear-gradient(var(--page-top), var(--page-bottom));
    font: 16px/1.5 Inter, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif;
  }
  header { display: flex; align-items: center; gap: 10px; font-size: 28px; font-weight: 700; }
  header svg { width: 34px; height: 34px; margin-top: -4px; }
  main { width: 100%; max-width: 420px; overflow: hidden; border-radius: 24px; color: var(--text); }
  footer { font-size: 13px; text-align: center; opacity: 0.8; }
  h1 { font-size: 24px; line-height: 1.25; }
  .illustration { display: block; background: linear-gradient(var(--sky-top), var(--sky-bottom)); }
  .content { display: grid; gap: 16px; margin-top: -1px; padding: 24px; background: var(--surface); }
  .panel { padding: 12px 16px; border-radius: 12px; background: var(--panel); }
  .secondary { display: block; color: var(--text-secondary); font-size: 14px; }
  .divided { margin-top: 4px; padding-top: 16px; border-top: 1px solid var(--border); }
  .token {
    font: 14px/1.5 Menlo, Consolas, monospace; text-align: center; word-break: break-all;
    -webkit-user-select: all; user-select: all;
  }
  .button {
    padding: 14px 16px; border-radius: 12px; background: var(--accent); color: var(--on-accent);
    font-weight: 600; text-align: center; text-decoration: none;
  }
  .button:active { opacity: 0.8; }
  .button:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }`;

/** Compiles a Handlebars source inside the branded layout, which has no script or subresource. */
export function compilePageTemplate(bodySource: string): PageTemplate {
  const renderHtml = compileHtmlTemplate(`<!doctype html>
<html lang="{{locale}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <meta name="robots" content="noindex">
  <link rel="icon" href="data:,">
  <title>{{heading}} · Kabino</title>
  <style>${STYLESHEET}</style>
</head>
<body>
  <header>${LOGO_SVG}Kabino</header>
  <main>
    ${CABIN_SVG}
    <div class="content">
      <h1>{{heading}}</h1>
      ${bodySource}
    </div>
  </main>
  <footer>{{tagline}}</footer>
</body>
</html>`);

  return (locale, values) =>
    renderHtml({ ...values, locale, tagline: getTranslator(locale)('tagline') });
}
