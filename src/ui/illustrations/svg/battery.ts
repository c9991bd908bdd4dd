export const batterySvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-38 -56 92 92">
<g transform="matrix(0.87 0.5 -0.87 0.5 0 -2)">
<rect width="42" height="24" rx="6" fill="#000" opacity=".08"/>
</g>
<polygon points="-12.1,7 15.6,23 15.6,-25 -12.1,-41" fill="#F3EFE6"/>
<polygon points="27.7,16 15.6,23 15.6,-25 27.7,-32" fill="#DAD4C6"/>
<polygon points="0,-48 27.7,-32 15.6,-25 -12.1,-41" fill="#FFFFFF"/>
<g transform="matrix(0.87 0.5 0 1 -12.1 -41)">
<rect y="22" width="32" height="1" fill="#CFC9BA"/>
<rect y="35" width="32" height="1" fill="#CFC9BA"/>
<circle cx="16" cy="11" r="8" fill="#17352D"/>
<path d="M17.5 5.5 12 12h3.5l-1 4.5L20 10h-3.5z" fill="#FFC83D"/>
<rect x="9" y="27.5" width="14" height="3" rx="1.5" fill="#35B779"/>
<rect x="9" y="40.5" width="14" height="3" rx="1.5" fill="#35B779"/>
</g>
</svg>`;
