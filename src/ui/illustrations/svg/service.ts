export const serviceSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-33 -44 86 86">
<g transform="matrix(0.866 0.5 -0.866 0.5 0 -2)">
<rect width="54" height="32" rx="6" fill="#000" opacity=".08"/>
</g>
<polygon points="-19.05,11 19.05,33 19.05,12 -19.05,-10" fill="#1F7A55"/>
<polygon points="38.1,22 19.05,33 19.05,12 38.1,1" fill="#155C40"/>
<polygon points="0,-21 38.1,1 19.05,12 -19.05,-10" fill="#3C9A70"/>
<polygon points="-20.78,-10 19.05,13 19.05,7 -20.78,-16" fill="#FFC83D"/>
<polygon points="39.84,1 19.05,13 19.05,7 39.84,-5" fill="#E0A100"/>
<polygon points="0,-28 39.84,-5 19.05,7 -20.78,-16" fill="#FFDD80"/>
<g transform="matrix(0.866 0.5 0 1 -9.53 -32.5)">
<path d="M13 11V3q0-2 2-2h14q2 0 2 2v8" fill="none" stroke="#17352D" stroke-width="3" stroke-linecap="round" stroke-linejoin="round"/>
</g>
<g transform="matrix(0.866 0.5 0 1 -19.05 -10)">
<rect x="5" y="-2" width="4" height="7" rx="1" fill="#F3EFE6"/>
<rect x="35" y="-2" width="4" height="7" rx="1" fill="#F3EFE6"/>
</g>
<g transform="matrix(0.866 0.5 0 1 -16.45 -7.5)">
<path d="M13 18L22 9" fill="none" stroke="#FFFFFF" stroke-width="3.2" stroke-linecap="round" stroke-linejoin="round"/>
<circle cx="23.5" cy="7.8" r="4.4" fill="#FFFFFF"/>
<path d="M24 7.3l4-4" fill="none" stroke="#1F7A55" stroke-width="3" stroke-linecap="round" stroke-linejoin="round"/>
</g>
</svg>`;
