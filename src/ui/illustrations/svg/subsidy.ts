export const subsidySvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-39 -37 90 90">
<g transform="matrix(0.866 0.5 -0.866 0.5 0 -3)">
<rect width="54" height="42" rx="6" fill="#000" opacity=".08"/>
</g>
<polygon points="-20.78,12 5.2,27 5.2,8 -20.78,-7" fill="#F3EFE6"/>
<polygon points="25.98,15 5.2,27 5.2,8 25.98,-4" fill="#DAD4C6"/>
<polygon points="25.98,-4 5.2,8 15.59,-8.8" fill="#DAD4C6"/>
<polygon points="-11.69,-25.15 16.89,-8.65 28.58,-3.2 26.41,-4.45" fill="#155C40"/>
<polygon points="-11.69,-25.15 16.89,-8.65 4.76,10.75 -23.82,-5.75" fill="#1F7A55"/>
<g transform="matrix(0.866 0.5 0 1 -20.78 -7)">
<rect x="4.5" y="6.65" width="6" height="12.35" fill="#B9773C"/>
<rect x="15.6" y="6.08" width="9" height="6.84" fill="#FFD36B"/>
</g>
<g transform="matrix(0.866 -0.5 0 1 5.2 8)">
<rect x="7.2" y="4.75" width="9.6" height="7.6" fill="#F2B93B"/>
</g>
<path d="M17.41 24.2v2.8a8.57 4.95 0 0 0 17.15 0v-2.8z" fill="#E0A100"/>
<ellipse cx="25.98" cy="24.2" rx="8.57" ry="4.95" fill="#FFDD80"/>
<path d="M17.41 20.6v2.8a8.57 4.95 0 0 0 17.15 0v-2.8z" fill="#E0A100"/>
<ellipse cx="25.98" cy="20.6" rx="8.57" ry="4.95" fill="#FFDD80"/>
<path d="M17.41 17v2.8a8.57 4.95 0 0 0 17.15 0v-2.8z" fill="#E0A100"/>
<ellipse cx="25.98" cy="17" rx="8.57" ry="4.95" fill="#FFDD80"/>
<path d="M17.41 13.4v2.8a8.57 4.95 0 0 0 17.15 0v-2.8z" fill="#E0A100"/>
<ellipse cx="25.98" cy="13.4" rx="8.57" ry="4.95" fill="#FFDD80"/>
<path d="M17.41 9.8v2.8a8.57 4.95 0 0 0 17.15 0v-2.8z" fill="#E0A100"/>
<ellipse cx="25.98" cy="9.8" rx="8.57" ry="4.95" fill="#FFDD80"/>
<path d="M17.41 6.2v2.8a8.57 4.95 0 0 0 17.15 0v-2.8z" fill="#E0A100"/>
<ellipse cx="25.98" cy="6.2" rx="8.57" ry="4.95" fill="#FFDD80"/>
<g transform="matrix(0.866 0.5 -0.866 0.5 25.98 6.2)">
<circle cx="0" cy="0" r="4.34" fill="#FFC83D"/>
</g>
<path d="M-2.51 31.7v2.8a8.57 4.95 0 0 0 17.15 0v-2.8z" fill="#E0A100"/>
<ellipse cx="6.06" cy="31.7" rx="8.57" ry="4.95" fill="#FFDD80"/>
<path d="M-2.51 28.1v2.8a8.57 4.95 0 0 0 17.15 0v-2.8z" fill="#E0A100"/>
<ellipse cx="6.06" cy="28.1" rx="8.57" ry="4.95" fill="#FFDD80"/>
<path d="M-2.51 24.5v2.8a8.57 4.95 0 0 0 17.15 0v-2.8z" fill="#E0A100"/>
<ellipse cx="6.06" cy="24.5" rx="8.57" ry="4.95" fill="#FFDD80"/>
<g transform="matrix(0.866 0.5 -0.866 0.5 6.06 24.5)">
<circle cx="0" cy="0" r="4.34" fill="#FFC83D"/>
</g>
</svg>`;
