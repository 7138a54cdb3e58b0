import { escapeMarkup, type InviteKind, type Language } from '@tidystamp/domain';
import type { InviteSettings, StoreUrls } from '../dependencies';
import { TEXTS } from '../i18n/texts';
import { computeSha256 } from '../tokens';
import { LOGO_SVG, PAGE_SCRIPT, PAGE_STYLE } from './invitePageAssets';

const PRODUCT_NAMES: Record<InviteKind, string> = {
  member: 'Tidystamp Crew',
  supervisor: 'Tidystamp',
};

export const INVITE_PAGE_HEADERS = {
  'Content-Type': 'text/html; charset=utf-8',
  'Content-Security-Policy': [
    "default-src 'none'",
    `script-src 'sha256-${computeSha256(PAGE_SCRIPT, 'base64')}'`,
    `style-src 'sha256-${computeSha256(PAGE_STYLE, 'base64')}'`,
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; '),
  'Cache-Control': 'public, max-age=3600',
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex',
};

function renderStoreLink(url: string, label: string): string {
  return url ? `<a href="${escapeMarkup(url)}">${label}</a>` : '';
}

function renderInviteSection(kind: InviteKind, language: Language, storeUrls: StoreUrls): string {
  const texts = TEXTS[language].invitePage;
  return `<section id="${kind}" hidden>
  <p class="product">${PRODUCT_NAMES[kind]}</p>
  <h1>${texts[kind].heading}</h1>
  <p>${texts[kind].introduction}</p>
  <a class="open">${texts.openApp}</a>
  <h2>${texts.installHeading}</h2>
  <p>${texts.formatInstallHint(PRODUCT_NAMES[kind])}</p>
  ${renderStoreLink(storeUrls.appStoreUrl, texts.appStore)}
  ${renderStoreLink(storeUrls.playStoreUrl, texts.playStore)}
</section>`;
}

export function renderInvitePage(language: Language, { storeUrls }: InviteSettings): string {
  const texts = TEXTS[language].invitePage;
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta property="og:title" content="${texts.title}">
<title>${texts.title}</title>
<style>${PAGE_STYLE}</style>
</head>
<body>
<main>
${LOGO_SVG}
${renderInviteSection('member', language, storeUrls.member)}
${renderInviteSection('supervisor', language, storeUrls.supervisor)}
<section id="incomplete" hidden>
  <h1>${texts.incomplete.heading}</h1>
  <p>${texts.incomplete.introduction}</p>
</section>
<noscript><p>${texts.scriptDisabled}</p></noscript>
</main>
<script>${PAGE_SCRIPT}</script>
</body>
</html>`;
}
