import { COLORS } from './theme.js';

// Paths on a 24 × 24 grid.
const ICON_PATHS = {
  passed: 'M4 12.5l5 5L20 6.5',
  flagged: 'M12 3.5L22 20.5H2zM12 10v4.2M12 17.3v.2',
  notRun: 'M6 12h12',
  risk: 'M12 2.5l8 3V12c0 5-3.6 8-8 9.5C7.6 20 4 17 4 12V5.5zM12 8v4.5M12 16v.2',
};

/** @param {'passed'|'flagged'|'notRun'|'risk'} name */
export function createIcon(name, size) {
  return {
    svg: `<svg viewBox="0 0 24 24"><path d="${ICON_PATHS[name]}" fill="none" stroke="${COLORS.text}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/></svg>`,
    width: size,
    height: size,
  };
}

export function createLogo(size) {
  return {
    svg: `<svg viewBox="0 0 100 100">
      <rect width="100" height="100" rx="26" fill="${COLORS.primary}"/>
      <g transform="translate(6 6) scale(0.88)" fill="none" stroke="${COLORS.onPrimary}" stroke-width="10" stroke-linecap="round" stroke-linejoin="round">
        <circle cx="49" cy="50" r="27"/>
        <path d="M76 23V77"/>
        <path d="M38 51 46 59 60 43" stroke-width="8"/>
      </g>
    </svg>`,
    width: size,
    height: size,
  };
}
