import type { MailProvider } from '@fourmost/core/mailbox';

const NAMES = { GOOGLE: 'Google', MICROSOFT: 'Microsoft' };

const escaped = (text: string) => text.replace(/[&<>"]/g, (mark) => `&#${mark.charCodeAt(0)};`);

/** As on the real pages, only Google's mail and calendar scopes can be unticked. */
function scopeField(scope: string) {
  const field = `name="scope" value="${escaped(scope)}"`;
  if (!scope.startsWith('https://www.googleapis.com/')) return `<input type="hidden" ${field}>`;
  const label = scope.includes('gmail') ? 'See your mail headers' : 'See your calendar events';
  return `<label><input type="checkbox" checked ${field}> ${label}</label>`;
}

export const consentPage = (provider: MailProvider, email: string, scopes: string[]) => `
<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Stand-in for ${NAMES[provider]}</title>
<style>
  :root { color-scheme: light dark; font: 16px/1.5 system-ui }
  form { display: grid; gap: 12px; max-width: 360px; margin: 32px auto }
  button, [type=email] { box-sizing: border-box; width: 100%; padding: 10px; font: inherit }
</style>
<form method="post">
  <h1>Stand-in for ${NAMES[provider]}</h1>
  <p>Fourmost wants to read your mail headers and calendar. Any address has sample items here.</p>
  <label>Account <input type="email" name="email" value="${escaped(email)}" required></label>
  ${scopes.map(scopeField).join('\n  ')}
  <button name="answer" value="allow">Allow</button>
  <button name="answer" value="cancel">Cancel</button>
  <button name="answer" value="admin">Answer “needs admin approval”</button>
</form>`;
