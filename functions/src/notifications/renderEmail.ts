import { escapeMarkup, type Language } from '@tidystamp/domain';
import { compact } from 'es-toolkit';
import { FONT_FAMILY, LIGHT_COLORS as COLORS } from '../branding';
import type { MailContent } from '../dependencies';
import { TEXTS } from '../i18n/texts';

interface EmailSection {
  title?: string;
  lines: string[];
}

/** Every value is plain text. */
interface Email {
  language: Language;
  productName: string;
  subject: string;
  heading: string;
  sections: EmailSection[];
  action?: { label: string; url: string };
  footer: string;
}

const NOTE_STYLE = `margin:24px 0 0;font-size:14px;color:${COLORS.secondaryText}`;

function renderSection({ title, lines }: EmailSection): string {
  const heading = title
    ? `<h2 style="margin:20px 0 0;font-size:18px">${escapeMarkup(title)}</h2>`
    : '';
  const paragraphs = lines.map((line) => `<p style="margin:8px 0 0">${escapeMarkup(line)}</p>`);
  return heading + paragraphs.join('');
}

function renderAction({ action, language }: Email): string {
  if (!action) return '';
  const url = escapeMarkup(action.url);
  return `<p style="margin:24px 0 0"><a href="${url}" style="display:block;padding:14px 24px;border-radius:10px;background:${COLORS.primary};color:${COLORS.onPrimary};font-weight:700;text-align:center;text-decoration:none">${escapeMarkup(action.label)}</a></p>
<p style="${NOTE_STYLE}">${TEXTS[language].email.linkFallback}<br><a href="${url}" style="color:${COLORS.primary};word-break:break-all">${url}</a></p>`;
}

/** Uses a table and inline styles, since many mail clients drop style sheets. */
function renderHtml(email: Email): string {
  return `<!doctype html>
<html lang="${email.language}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1"><title>${escapeMarkup(email.subject)}</title></head>
<body style="margin:0;padding:24px 16px;background:${COLORS.background}">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:520px;font-family:${FONT_FAMILY};font-size:16px;line-height:1.5;color:${COLORS.text};word-break:break-word">
<tr><td style="padding:16px 24px;border-radius:14px 14px 0 0;background:${COLORS.primary};color:${COLORS.onPrimary};font-size:20px;font-weight:700"><span aria-hidden="true" style="color:${COLORS.accent}">&#10003;</span> ${escapeMarkup(email.productName)}</td></tr>
<tr><td style="padding:24px;border:1px solid ${COLORS.divider};border-top:0;border-radius:0 0 14px 14px;background:${COLORS.surface}">
<h1 style="margin:0;font-size:20px;line-height:1.3">${escapeMarkup(email.heading)}</h1>
${email.sections.map(renderSection).join('\n')}
${renderAction(email)}
<p style="${NOTE_STYLE};padding-top:16px;border-top:1px solid ${COLORS.divider}">${escapeMarkup(email.footer)}</p>
</td></tr>
</table>
</body>
</html>`;
}

function renderText({ heading, sections, action, footer }: Email): string {
  return compact([
    heading,
    ...sections.map(({ title, lines }) => compact([title, ...lines]).join('\n')),
    action && `${action.label}:\n${action.url}`,
    footer,
  ]).join('\n\n');
}

export function renderEmail(email: Email): MailContent {
  return { subject: email.subject, text: renderText(email), html: renderHtml(email) };
}
