import { colors, tones } from '@/theme';

const RAYS = Array.from(
  { length: 12 },
  (_, index) => `<path d="M0 -13V-15" transform="rotate(${index * 30})"/>`,
).join('');

/** The small logo as markup, which both the app's header and the PDF draw. */
export const LOGO_SVG = `<svg viewBox="-18 -18 36 36">
  <rect x="-17.5" y="-17.5" width="35" height="35" rx="10"
    fill="${colors.logoBackground}" stroke="${tones.accent.border}"/>
  <g stroke="${colors.accent}" stroke-width="1.3" stroke-linecap="round">
    <circle r="10.6" fill="${colors.inputBackground}"/>
    ${RAYS}
    <path d="M-7 2H7M-3.2 5.2H3.2" stroke-width="1.1"/>
  </g>
  <g transform="translate(0 2)" fill="${colors.accentBright}">
    <path d="M-3.8 0A3.8 3.8 0 0 1 3.8 0Z"/>
    <path d="M0 -10.6L1.4 -6L0 -4.6L-1.4 -6Z" transform="rotate(30)"/>
  </g>
</svg>`;
