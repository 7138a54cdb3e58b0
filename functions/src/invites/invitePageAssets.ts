import { INVITE_APP_URL_PREFIXES, INVITE_CODE_LENGTH } from '@tidystamp/domain';
import { DARK_COLORS, FONT_FAMILY, LIGHT_COLORS } from '../branding';

function declareColorVariables(colors: Record<string, string>): string {
  return Object.entries(colors)
    .map(([name, color]) => `--${name}: ${color};`)
    .join(' ');
}

export const LOGO_SVG = `<svg width="72" height="72" viewBox="0 0 72 72" fill="none" stroke-linecap="round" stroke-linejoin="round" role="img" aria-label="Tidystamp">
  <rect width="72" height="72" rx="18" fill="${LIGHT_COLORS.primary}"/>
  <path d="M16 26v-4a6 6 0 0 1 6-6h4M46 16h4a6 6 0 0 1 6 6v4M56 46v4a6 6 0 0 1-6 6h-4M26 56h-4a6 6 0 0 1-6-6v-4" stroke="${LIGHT_COLORS.onPrimary}" stroke-width="4"/>
  <path d="m26 37 7 7 13-16" stroke="${LIGHT_COLORS.accent}" stroke-width="5"/>
</svg>`;

export const PAGE_STYLE = `
:root { color-scheme: light dark; ${declareColorVariables(LIGHT_COLORS)} }
@media (prefers-color-scheme: dark) { :root { ${declareColorVariables(DARK_COLORS)} } }
* { box-sizing: border-box; margin: 0; }
body { display: grid; place-items: center; min-height: 100dvh; padding: 16px; background: var(--background); color: var(--text); font: 16px/1.5 ${FONT_FAMILY}; }
main { width: 100%; max-width: 420px; padding: 32px 24px; border: 1px solid var(--divider); border-radius: 20px; background: var(--surface); }
svg { display: block; margin-bottom: 24px; }
h1 { margin-bottom: 12px; font-size: 32px; line-height: 1.15; letter-spacing: -0.02em; }
h2 { margin: 24px 0 4px; padding-top: 24px; border-top: 1px solid var(--divider); font-size: 16px; }
p { color: var(--secondaryText); }
.product { margin-bottom: 4px; color: var(--primary); font-weight: 700; }
a { display: grid; place-items: center; min-height: 48px; margin-top: 12px; padding: 8px 16px; border: 1px solid var(--primary); border-radius: 10px; color: var(--primary); font-weight: 700; text-align: center; text-decoration: none; }
a:active { opacity: 0.8; }
a:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }
a.open { min-height: 56px; margin-top: 24px; border: 0; border-bottom: 2px solid var(--primaryEdge); background: var(--primary); color: var(--onPrimary); font-size: 18px; }
`;

/**
 * The invite code is in the URL fragment, so only the browser can select the section. `openedAt`
 * lets the app distinguish a new tap from a link that Android delivers again.
 */
export const PAGE_SCRIPT = `
const appUrlPrefixes = ${JSON.stringify(INVITE_APP_URL_PREFIXES)};
function showSection() {
  const match = /^#(member|supervisor)(?:=|%3[Dd])([A-Za-z0-9]{${INVITE_CODE_LENGTH}})/.exec(location.hash);
  const sectionId = match ? match[1] : 'incomplete';
  for (const section of document.querySelectorAll('section')) section.hidden = section.id !== sectionId;
  if (!match) return;
  const appUrl = appUrlPrefixes[sectionId] + match[2];
  const link = document.querySelector('#' + sectionId + ' .open');
  link.href = appUrl;
  link.onclick = () => { link.href = appUrl + '&openedAt=' + Date.now(); };
}
addEventListener('hashchange', showSection);
showSection();
`;
