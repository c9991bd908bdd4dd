export const thermostatSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-29 -50 86 86">
<g transform="matrix(0.866 0.5 -0.866 0.5 0 -2)">
<rect width="50" height="20" rx="6" fill="#000" opacity=".08"/>
</g>
<polygon points="-6.93,4 29.44,25 29.44,-17 -6.93,-38" fill="#F3EFE6"/>
<polygon points="36.37,21 29.44,25 29.44,-17 36.37,-21" fill="#DAD4C6"/>
<polygon points="0,-42 36.37,-21 29.44,-17 -6.93,-38" fill="#FFFFFF"/>
<g transform="matrix(0.866 0.5 0 1 -6.93 -38)">
<circle cx="21" cy="19.5" r="15" fill="#17352D"/>
<path d="M13.2 27.3A11.1 11.1 0 1 1 28.8 27.3" fill="none" stroke="#5F8277" stroke-width="2.2" stroke-linecap="round" stroke-linejoin="round"/>
<path d="M13.2 27.3A11.1 11.1 0 0 1 26.55 9.9" fill="none" stroke="#E8622C" stroke-width="2.2" stroke-linecap="round" stroke-linejoin="round"/>
<circle cx="26.55" cy="9.9" r="2" fill="#FFFFFF"/>
<path d="M21 13.5c3 4 4.4 5.5 4.4 7.6a4.4 4.4 0 0 1-8.8 0c0-2.1 1.4-3.6 4.4-7.6z" fill="#FFC83D"/>
<circle cx="16" cy="38" r="1.2" fill="#C9C3B4"/>
<circle cx="21" cy="38" r="1.2" fill="#30A46C"/>
<circle cx="26" cy="38" r="1.2" fill="#C9C3B4"/>
</g>
</svg>`;
