// The mark, a sun rising behind a horizon that holds one heartbeat, on a 1024-unit square.

const HORIZON = 'M-600 640H170L246 440L338 790L414 572L462 640H1624';
const SHORT_HORIZON = 'M100 640H170L246 440L338 790L414 572L462 640H924';

const DEFINITIONS = `
  <linearGradient id="sky" gradientUnits="userSpaceOnUse" x2="0" y2="640">
    <stop stop-color="#161b54"/><stop offset="1" stop-color="#4a44b4"/>
  </linearGradient>
  <radialGradient id="glow" gradientUnits="userSpaceOnUse" cx="672" cy="600" r="560">
    <stop offset="0.25" stop-color="#ffa877" stop-opacity="0.95"/>
    <stop offset="0.55" stop-color="#e0709a" stop-opacity="0.4"/>
    <stop offset="1" stop-color="#a558b8" stop-opacity="0"/>
  </radialGradient>
  <radialGradient id="sun">
    <stop stop-color="#fff4cf"/><stop offset="1" stop-color="#ffcf87"/>
  </radialGradient>
  <clipPath id="tile"><rect width="1024" height="1024" rx="230"/></clipPath>
  <clipPath id="disc"><circle cx="512" cy="512" r="512"/></clipPath>`;

export const SKY = `
  <rect x="-512" y="-512" width="2048" height="2048" fill="url(#sky)"/>
  <rect x="-512" y="-512" width="2048" height="2048" fill="url(#glow)"/>`;

export const SUNRISE = `
  <circle cx="672" cy="560" r="196" fill="url(#sun)"/>
  <path d="${HORIZON}V1624H-600Z" fill="#141735"/>
  <path d="${HORIZON}" fill="none" stroke="#fff" stroke-width="36" stroke-linejoin="round"/>`;

export const SILHOUETTE = `
  <path d="M494 584A186 186 0 1 1 862 584Z" fill="#fff"/>
  <path d="${SHORT_HORIZON}" fill="none" stroke="#fff" stroke-width="52"
    stroke-linejoin="round" stroke-linecap="round"/>`;

export const clipLayers = (shape: 'tile' | 'disc', layers: string) =>
  `<g clip-path="url(#${shape})">${layers}</g>`;

/** Returns an SVG document of `layers`, extended by `margin` units on each side. */
export function createMarkSvg(layers: string, margin: number): string {
  const side = 1024 + 2 * margin;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-margin} ${-margin} ${side} ${side}">
    <defs>${DEFINITIONS}</defs>${layers}</svg>`;
}
