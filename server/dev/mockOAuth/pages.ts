import Handlebars from 'handlebars';
import type { MockAccount } from './accounts.js';

// The form has no action, so it posts to the authorization URL, query included.
export const renderConsentPage = Handlebars.compile<{
  providerLabel: string;
  accounts: MockAccount[];
}>(`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Sign in with {{providerLabel}}</title>
<style>
  :root { color-scheme: light dark; --page: #f2f3f5; --card: #fff; --border: #dcdfe4; --muted: #5b616b; }
  @media (prefers-color-scheme: dark) {
    :root { --page: #111315; --card: #1d2023; --border: #33373c; --muted: #a3a9b3; }
  }
  body { margin: 0; background: var(--page); font: 16px/1.4 system-ui, sans-serif; }
  main { max-width: 400px; margin: 0 auto; padding: 48px 20px; }
  h1 { margin: 4px 0; font-size: 26px; }
  p, small { margin: 0; color: var(--muted); }
  small { display: block; font-size: 14px; overflow-wrap: anywhere; }
  button { width: 100%; min-height: 48px; border: 0; background: none; color: inherit; font: inherit; cursor: pointer; }
  button:hover, button:active { background: var(--border); }
  section { margin-top: 24px; border: 1px solid var(--border); border-radius: 14px; background: var(--card); overflow: hidden; }
  section button + button { border-top: 1px solid var(--border); }
  button[name=subject] { padding: 14px 16px; text-align: left; }
</style>
<main>
  <small>Mock provider for development</small>
  <h1>Sign in with {{providerLabel}}</h1>
  <p>Choose an account to continue to Kabino.</p>
  <form method="post">
    <section>
      {{#each accounts}}
      <button name="subject" value="{{subject}}">
        <strong>{{firstName}} {{lastName}}</strong>
        <small>{{email}}</small>
        <small>{{description}}</small>
      </button>
      {{/each}}
    </section>
    <section>
      <button name="outcome" value="cancel">Cancel</button>
      <button name="outcome" value="error">Simulate a provider error</button>
    </section>
  </form>
</main>
</html>`);

export const renderFormPostPage = Handlebars.compile<{
  redirectUri: string;
  parameters: Record<string, string>;
}>(`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Returning to Kabino</title>
<form method="post" action="{{redirectUri}}">
  {{#each parameters}}<input type="hidden" name="{{@key}}" value="{{this}}">{{/each}}
</form>
<script>document.forms[0].submit();</script>
</html>`);
