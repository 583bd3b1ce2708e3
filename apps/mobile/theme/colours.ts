/** Every text colour keeps a contrast of 4.5 or more on `page`, `deep` and `card`. */
export const colours = {
  page: '#050508',
  haze: '#151b2b',
  deep: '#030814',
  card: '#0e1627',
  raised: '#1a2338',
  chequer: '#39435a',
  removed: 'rgba(20,56,160,0.72)',
  black: '#000000',
  line: 'rgba(255,255,255,0.08)',
  lineStrong: 'rgba(255,255,255,0.2)',
  scrim: 'rgba(0,0,0,0.7)',
  bar: 'rgba(3,8,20,0.95)',

  title: '#ffffff',
  body: '#e2e8f0',
  label: '#9ca3af',
  secondary: '#8892a4',
  onBright: '#030814',

  accent: '#00eaff',
  accentTint: 'rgba(0,234,255,0.1)',
  selection: '#1e9bff',
  selectionTint: 'rgba(30,155,255,0.15)',
  selectionEdge: 'rgba(30,155,255,0.55)',
  link: '#60a5fa',
  success: '#0fd492',
  warning: '#f5a623',
  error: '#fb7185',
  toast: '#1d4ed8',
  buttonEdge: 'rgba(255,255,255,0.42)',
} as const;
export type ColourName = keyof typeof colours;

export const buttonGradient = ['#264f8c', '#0a1628', '#040612'] as const;

export const toneColours = {
  info: colours.link,
  success: colours.success,
  warning: colours.warning,
  error: colours.error,
} as const;
export type Tone = keyof typeof toneColours;

/** A six-digit hex colour at the given opacity. */
export function tint(hex: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return hex + alpha.padStart(2, '0');
}
