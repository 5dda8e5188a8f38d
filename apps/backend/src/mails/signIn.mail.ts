import type { Locale } from '@fourmost/core';
import { paletteOf, radius, size, space, typography, type TextVariant } from '@fourmost/theme';
import type { SendMailOptions } from 'nodemailer';
import { SIGN_IN_TEXTS } from './signIn.texts';

interface SignInMail {
  email: string;
  code: string;
  locale: Locale;
  publicUrl: string;
}

const color = paletteOf('light');

function font(variant: TextVariant, weight = 400) {
  const { fontSize, lineHeight } = typography[variant];
  return `font:${weight} ${fontSize}px/${lineHeight}px Poppins,'Segoe UI',Helvetica,Arial,sans-serif`;
}

// Inline, because many mail programs drop style sheets.
const styles = {
  page: `margin:0;padding:${space.xxl}px ${space.lg}px;background:${color.page}`,
  card: `max-width:${size.form}px;margin:auto;padding:${space.xxl}px;background:${color.card};border:1px solid ${color.divider};border-radius:${radius.card}px;text-align:center`,
  brand: `margin:0;color:${color.primary};${font('screenTitle', 600)}`,
  lead: `color:${color.text};${font('input')}`,
  code: `padding:${space.lg}px;margin:${space.lg}px 0;background:${color.fill};border-radius:${radius.control}px;color:${color.text};letter-spacing:${space.xs}px;${font('display', 600)}`,
  button: `display:block;padding:${space.md}px;background:${color.primary};border-radius:${radius.control}px;color:${color.onPrimary};text-decoration:none;${font('input', 600)}`,
  small: `margin:${space.xxl}px 0 0;color:${color.muted};${font('body')}`,
};

export function signInMail({ email, code, locale, publicUrl }: SignInMail): SendMailOptions {
  const { subject, enterCode, open, expiry, notYou } = SIGN_IN_TEXTS[locale];
  // In the fragment, which no server or proxy sees. The encoding also makes it safe in HTML.
  const link = `${publicUrl}/sign-in#${new URLSearchParams({ email, code })}`;
  return {
    to: { name: '', address: email },
    subject,
    // Keeps out-of-office replies, which may quote the code, from being sent back.
    headers: { 'Auto-Submitted': 'auto-generated' },
    text: [enterCode, code, `${open}: ${link}`, `${expiry} ${notYou}`].join('\n\n'),
    html: `<!doctype html>
<html lang="${locale}">
  <head><meta name="viewport" content="width=device-width"><title>${subject}</title></head>
  <body style="${styles.page}">
    <div style="${styles.card}">
      <h1 style="${styles.brand}">Fourmost</h1>
      <p style="${styles.lead}">${enterCode}</p>
      <p style="${styles.code}">${code}</p>
      <a style="${styles.button}" href="${link.replaceAll('&', '&amp;')}">${open}</a>
      <p style="${styles.small}">${expiry} ${notYou}</p>
    </div>
  </body>
</html>`,
  };
}
