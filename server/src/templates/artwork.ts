export const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48" aria-hidden="true">
  <path d="M24 6 43 21V42H5V21Z" fill="#fff" stroke="#fff" stroke-width="6" stroke-linejoin="round"/>
  <rect x="10" y="24" width="18" height="6" rx="3" fill="#1B66B5"/>
  <rect x="31" y="24" width="7" height="6" rx="3" fill="#7FD1A3"/>
  <rect x="10" y="33" width="7" height="6" rx="3" fill="#7FD1A3"/>
  <rect x="20" y="33" width="18" height="6" rx="3" fill="#F2B866"/>
</svg>`;

/** Takes its colours from the page's CSS variables: day in the light theme, night in the dark. */
export const CABIN_SVG = `<svg class="illustration" viewBox="0 0 420 170" aria-hidden="true">
  <defs><path id="pine" d="M0-70 13-46H7L20-25H12L25-4H3V4H-3V-4H-25L-12-25H-20L-7-46H-13Z"/></defs>
  <path fill="var(--mountain)" d="M0 104 76 44 126 82 200 22 274 88 324 54 420 116V170H0Z"/>
  <path fill="var(--hill)" d="M0 122Q100 84 200 120T420 118V170H0Z"/>
  <path fill="var(--wall)" d="M212 154V114L252 86 292 114V154Z"/>
  <path fill="none" stroke="var(--forest)" stroke-width="8" stroke-linecap="round" stroke-linejoin="round" d="M206 117 252 84 298 117"/>
  <path fill="#FFDF9E" d="M224 120h17v17h-17zM260 120h19v34h-19z"/>
  <g fill="var(--forest)">
    <path d="M0 154Q210 146 420 154V170H0Z"/>
    <use href="#pine" x="24" y="152"/>
    <use href="#pine" transform="translate(66 152) scale(.8)"/>
    <use href="#pine" transform="translate(98 152) scale(.55)"/>
    <use href="#pine" transform="translate(354 152) scale(.85)"/>
    <use href="#pine" transform="translate(396 152) scale(1.2)"/>
  </g>
</svg>`;
