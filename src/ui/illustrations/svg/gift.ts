export const giftSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-43 -42 88 88">
<g transform="matrix(0.866 0.5 -0.866 0.5 0 -3)">
<rect width="46" height="42" rx="6" fill="#000" opacity=".08"/>
</g>
<polygon points="-27.71,16 0,32 0,8 -27.71,-8" fill="#1F7A55"/>
<polygon points="27.71,16 0,32 0,8 27.71,-8" fill="#155C40"/>
<polygon points="0,-24 27.71,-8 0,8 -27.71,-8" fill="#3C9A70"/>
<g transform="matrix(0.866 0.5 0 1 -27.71 -8)">
<rect x="13" y="0" width="6" height="24" fill="#FFC83D"/>
</g>
<g transform="matrix(0.866 -0.5 0 1 0 8)">
<rect x="13" y="0" width="6" height="24" fill="#E0A100"/>
</g>
<polygon points="-31.18,-8 0,10 0,3 -31.18,-15" fill="#1F7A55"/>
<polygon points="31.18,-8 0,10 0,3 31.18,-15" fill="#155C40"/>
<polygon points="0,-33 31.18,-15 0,3 -31.18,-15" fill="#3C9A70"/>
<g transform="matrix(0.866 0.5 0 1 -31.18 -15)">
<rect x="15" y="0" width="6" height="7" fill="#FFC83D"/>
</g>
<g transform="matrix(0.866 -0.5 0 1 0 3)">
<rect x="15" y="0" width="6" height="7" fill="#E0A100"/>
</g>
<g transform="matrix(0.866 0.5 -0.866 0.5 0 -33)">
<rect x="15" y="0" width="6" height="36" fill="#FFDD80"/>
<rect x="0" y="15" width="36" height="6" fill="#FFDD80"/>
</g>
<path d="M0-15c-4-14-17-14-14-6 2 4 8 6 14 6 6 0 12-2 14-6 3-8-10-8-14 6" fill="none" stroke="#FFC83D" stroke-width="3.6" stroke-linecap="round" stroke-linejoin="round"/>
<circle cx="0" cy="-15" r="3.2" fill="#E0A100"/>
</svg>`;
