export const COLORS = {
  background: '#000000',
  card: '#1C1C1E',
  track: '#2C2C2E',
  selected: '#3A3A3C',
  text: '#FFFFFF',
  secondaryText: '#A1A1A6',
  articleText: '#D1D1D6',
  accent: '#0A84FF',
  buttonFill: '#0A6FE0',
  hrv: '#64D2FF',
  rhr: '#FF6482',
  sleep: '#8E8DF2',
  morning: '#FFD60A',
  better: '#30D158',
  normal: '#0A84FF',
  worse: '#FF9F0A',
  destructive: '#FF453A',
  destructiveCard: '#1F0806',
  /** A card on the night sky of onboarding. */
  skyCard: '#1F1F42',
} as const;

export const SCORE_TONE_COLORS = {
  above: COLORS.better,
  near: COLORS.normal,
  below: COLORS.worse,
  wellBelow: COLORS.destructive,
} as const;

export const SKY_COLORS = {
  zenith: '#070820',
  midnight: '#101036',
  night: '#1B1B52',
  twilight: '#6B3A68',
  horizon: '#D4834F',
  sunTop: '#FFE270',
  sunBottom: '#FFAE24',
} as const;

/** Returns `color`, given as #RRGGBB, at the opacity of an icon circle. */
export function toTintColor(color: string): string {
  return `${color}29`;
}
