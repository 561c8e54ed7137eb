interface SkyColors {
  zenith: string;
  horizon: string;
  glowCenter: string;
  glowEdge: string;
}

const NIGHT = { zenith: '#070a24', horizon: '#232a72', glowCenter: '#7480e6', glowEdge: '#4146a8' };
const DAY = { zenith: '#0b3a8f', horizon: '#1a6ad0', glowCenter: '#a5dcf5', glowEdge: '#4fa3ea' };
const DUSK = { zenith: '#1f1147', horizon: '#7a2f86', glowCenter: '#fb9a57', glowEdge: '#d9506f' };
export const DAWN = {
  zenith: '#151b54',
  horizon: '#4a4cc4',
  glowCenter: '#f7b588',
  glowEdge: '#d0749a',
};

/** Darkens the horizon glow enough for white text. */
export const SKY_PANEL_COLOR = '#14123a99';

/** `hour` is the local hour, 0 to 23. */
export function getSkyColors(hour: number): SkyColors {
  if (hour < 5 || hour >= 21) return NIGHT;
  if (hour < 12) return DAWN;
  return hour < 17 ? DAY : DUSK;
}
