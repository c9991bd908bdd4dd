export const acSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-26 -44 88 88">
<polygon points="-10.39,-10 39.84,19 39.84,0 -10.39,-29" fill="#F3EFE6"/>
<polygon points="50.23,13 39.84,19 39.84,0 50.23,-6" fill="#DAD4C6"/>
<polygon points="0,-35 50.23,-6 39.84,0 -10.39,-29" fill="#FFFFFF"/>
<g transform="matrix(0.87 0.5 0 1 -10.39 -29)">
<rect x="4" y="12.5" width="50" height="3.6" rx="1.8" fill="#17352D"/>
<rect x="46" y="4" width="7" height="2.2" rx="1.1" fill="#2F8FCB"/>
<path d="M10 23q-5 5 -3 9t-4 8" fill="none" stroke="#2F8FCB" stroke-width="2.2" stroke-linecap="round" opacity="0.45"/>
<path d="M24 23q-5 5 -3 9t-4 11" fill="none" stroke="#2F8FCB" stroke-width="2.2" stroke-linecap="round" opacity="0.85"/>
<path d="M38 23q-5 5 -3 9t-4 8" fill="none" stroke="#2F8FCB" stroke-width="2.2" stroke-linecap="round" opacity="0.45"/>
<path d="M51 23q-5 5 -3 9t-4 11" fill="none" stroke="#2F8FCB" stroke-width="2.2" stroke-linecap="round" opacity="0.85"/>
</g>
</svg>`;
