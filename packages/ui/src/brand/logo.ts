import { lightPalette } from './palettes';

export interface LogoOptions {
  backgroundColor?: string;
  cornerColor?: string;
  checkColor?: string;
  /** Radius of the background, in units of the 64-unit view box. */
  cornerRadius?: number;
  /** Size of the scanner corners and the check, relative to their size in the standard logo. */
  glyphScale?: number;
}

/** The logo as SVG markup, for screens, printed documents and the app icons. */
export function buildLogoSvg({
  backgroundColor = lightPalette.brand,
  cornerColor = lightPalette.onBrand,
  checkColor = lightPalette.accent,
  cornerRadius = 15,
  glyphScale = 1,
}: LogoOptions = {}): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64">
<rect width="64" height="64" rx="${cornerRadius}" fill="${backgroundColor}"/>
<g fill="none" stroke-linecap="round" stroke-linejoin="round" transform="translate(32 32) scale(${glyphScale})">
<path d="M-18-9v-4a5 5 0 0 1 5-5h4M9-18h4a5 5 0 0 1 5 5v4M18 9v4a5 5 0 0 1-5 5h-4M-9 18h-4a5 5 0 0 1-5-5v-4" stroke="${cornerColor}" stroke-width="3.5"/>
<path d="M-9 1l6.5 6.5 12-14" stroke="${checkColor}" stroke-width="5"/>
</g>
</svg>`;
}
