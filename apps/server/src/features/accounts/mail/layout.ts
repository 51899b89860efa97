import { directionOf, type Language } from '@icc/domain';
import type { Mail } from '@icc/ports';
import { NEUTRAL_BRAND, NEUTRALS } from '@icc/theme';
import escape from 'escape-html';

interface Letter {
  email: string;
  language: Language;
  subject: string;
  body: string;
  code?: string;
  action?: { label: string; link: string };
  note: string;
}

const { background, surface, text, mutedText } = NEUTRALS.light;
const { primary } = NEUTRAL_BRAND;

const codeHtml = (code: string) =>
  `<p dir="ltr" style="font:700 34px monospace;letter-spacing:6px;text-align:center">${escape(code)}</p>`;

const actionHtml = ({ label, link }: NonNullable<Letter['action']>) =>
  `<p><a href="${escape(link)}" style="display:inline-block;padding:12px 24px;border-radius:12px;background:${primary};color:${surface};font-weight:700;text-decoration:none">${escape(label)}</a></p>`;

export const layOut = ({ email, language, subject, body, code, action, note }: Letter): Mail => ({
  to: email,
  subject,
  text: [body, code, action?.link, note].filter(Boolean).join('\n\n'),
  html: `<!doctype html>
<html lang="${language}">
<body style="margin:0;padding:24px;background:${background}">
<div dir="${directionOf(language)}" style="max-width:480px;margin:auto;padding:16px 32px;border-top:6px solid ${primary};background:${surface};color:${text};font:17px/1.7 system-ui,sans-serif">
<p>${escape(body)}</p>
${code ? codeHtml(code) : ''}${action ? actionHtml(action) : ''}
<p style="color:${mutedText};font-size:15px">${escape(note)}</p>
</div>
</body>
</html>`,
});
