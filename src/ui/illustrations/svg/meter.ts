export const meterSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-34 -49 88 88">
<g transform="matrix(0.866 0.5 -0.866 0.5 0 -2)">
<rect width="42" height="24" rx="6" fill="#000" opacity=".08"/>
</g>
<polygon points="-11.26,6.5 16.45,22.5 16.45,-21.5 -11.26,-37.5" fill="#F3EFE6"/>
<polygon points="27.71,16 16.45,22.5 16.45,-21.5 27.71,-28" fill="#DAD4C6"/>
<polygon points="0,-44 27.71,-28 16.45,-21.5 -11.26,-37.5" fill="#FFFFFF"/>
<g transform="matrix(0.866 0.5 0 1 -11.26 -37.5)">
<rect x="4" y="5" width="24" height="12" rx="2" fill="#17352D"/>
<rect x="6.4" y="7.6" width="3.8" height="6.8" rx="0.8" fill="#B9D2C8"/>
<rect x="11.4" y="7.6" width="3.8" height="6.8" rx="0.8" fill="#B9D2C8"/>
<rect x="16.4" y="7.6" width="3.8" height="6.8" rx="0.8" fill="#B9D2C8"/>
<rect x="21.4" y="7.6" width="3.8" height="6.8" rx="0.8" fill="#FFC83D"/>
<path d="M11 36V23m-4 4l4-4 4 4" fill="none" stroke="#E0A100" stroke-width="2.4" stroke-linecap="round" stroke-linejoin="round"/>
<path d="M21 23v13m-4-4l4 4 4-4" fill="none" stroke="#2F8FCB" stroke-width="2.4" stroke-linecap="round" stroke-linejoin="round"/>
</g>
<path d="M17.77 27.7v2.8a7.35 4.24 0 0 0 14.7 0v-2.8z" fill="#E0A100"/>
<ellipse cx="25.11" cy="27.7" rx="7.35" ry="4.24" fill="#FFDD80"/>
<path d="M17.77 24.1v2.8a7.35 4.24 0 0 0 14.7 0v-2.8z" fill="#E0A100"/>
<ellipse cx="25.11" cy="24.1" rx="7.35" ry="4.24" fill="#FFDD80"/>
<path d="M17.77 20.5v2.8a7.35 4.24 0 0 0 14.7 0v-2.8z" fill="#E0A100"/>
<ellipse cx="25.11" cy="20.5" rx="7.35" ry="4.24" fill="#FFDD80"/>
<path d="M17.77 16.9v2.8a7.35 4.24 0 0 0 14.7 0v-2.8z" fill="#E0A100"/>
<ellipse cx="25.11" cy="16.9" rx="7.35" ry="4.24" fill="#FFDD80"/>
<g transform="matrix(0.866 0.5 -0.866 0.5 25.11 16.9)">
<circle cx="0" cy="0" r="3.72" fill="#FFC83D"/>
</g>
</svg>`;
