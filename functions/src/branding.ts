export const FONT_FAMILY =
  "'DM Sans', -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";

export const LIGHT_COLORS = {
  primary: '#0B4550',
  primaryEdge: '#06292F',
  onPrimary: '#FFFFFF',
  accent: '#2DD4B0',
  background: '#F8F8F6',
  surface: '#FFFFFF',
  text: '#1B1A18',
  secondaryText: '#67615C',
  divider: '#E6E4E0',
};

export const DARK_COLORS: typeof LIGHT_COLORS = {
  primary: '#5FD9C4',
  primaryEdge: '#2FA894',
  onPrimary: '#06292F',
  accent: '#2DD4B0',
  background: '#0E1719',
  surface: '#172326',
  text: '#EEF3F2',
  secondaryText: '#A3B1B2',
  divider: '#2A393C',
};
