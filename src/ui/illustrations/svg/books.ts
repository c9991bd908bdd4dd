export const booksSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-38 -35 88 88">
<g transform="matrix(0.866 0.5 -0.866 0.5 0 -3)">
<rect width="54" height="42" rx="6" fill="#000" opacity=".08"/>
</g>
<polygon points="-27.71,16 10.39,38 10.39,36.8 -27.71,14.8" fill="#1F7A55"/>
<polygon points="38.1,22 10.39,38 10.39,36.8 38.1,20.8" fill="#155C40"/>
<polygon points="0,-1.2 38.1,20.8 10.39,36.8 -27.71,14.8" fill="#3C9A70"/>
<polygon points="-25.98,14.8 10.39,35.8 10.39,30.2 -25.98,9.2" fill="#F3EFE6"/>
<polygon points="36.37,20.8 10.39,35.8 10.39,30.2 36.37,15.2" fill="#DAD4C6"/>
<polygon points="0,-5.8 36.37,15.2 10.39,30.2 -25.98,9.2" fill="#FFFFFF"/>
<polygon points="-27.71,9.2 10.39,31.2 10.39,30 -27.71,8" fill="#1F7A55"/>
<polygon points="38.1,15.2 10.39,31.2 10.39,30 38.1,14" fill="#155C40"/>
<polygon points="0,-8 38.1,14 10.39,30 -27.71,8" fill="#3C9A70"/>
<g transform="matrix(0.866 0.5 0 1 -27.71 8)">
<rect x="0" y="0" width="44" height="8" fill="#1F7A55"/>
<rect x="5" y="0" width="2" height="8" fill="#3C9A70"/>
<rect x="37" y="0" width="2" height="8" fill="#3C9A70"/>
</g>
<polygon points="-22.52,8 10.39,27 10.39,25.8 -22.52,6.8" fill="#E8622C"/>
<polygon points="33.77,13.5 10.39,27 10.39,25.8 33.77,12.3" fill="#C44D1C"/>
<polygon points="0.87,-6.7 33.77,12.3 10.39,25.8 -22.52,6.8" fill="#F58E5E"/>
<polygon points="-20.78,6.8 10.39,24.8 10.39,19.2 -20.78,1.2" fill="#F3EFE6"/>
<polygon points="32.04,12.3 10.39,24.8 10.39,19.2 32.04,6.7" fill="#DAD4C6"/>
<polygon points="0.87,-11.3 32.04,6.7 10.39,19.2 -20.78,1.2" fill="#FFFFFF"/>
<polygon points="-22.52,1.2 10.39,20.2 10.39,19 -22.52,0" fill="#E8622C"/>
<polygon points="33.77,6.7 10.39,20.2 10.39,19 33.77,5.5" fill="#C44D1C"/>
<polygon points="0.87,-13.5 33.77,5.5 10.39,19 -22.52,0" fill="#F58E5E"/>
<g transform="matrix(0.866 0.5 0 1 -22.52 0)">
<rect x="0" y="0" width="38" height="8" fill="#E8622C"/>
<rect x="5" y="0" width="2" height="8" fill="#F58E5E"/>
<rect x="31" y="0" width="2" height="8" fill="#F58E5E"/>
</g>
<polygon points="-24.25,-1 8.66,18 8.66,16.8 -24.25,-2.2" fill="#FFC83D"/>
<polygon points="31.18,5 8.66,18 8.66,16.8 31.18,3.8" fill="#E0A100"/>
<polygon points="-1.73,-15.2 31.18,3.8 8.66,16.8 -24.25,-2.2" fill="#FFDD80"/>
<polygon points="-22.52,-2.2 8.66,15.8 8.66,10.2 -22.52,-7.8" fill="#F3EFE6"/>
<polygon points="29.44,3.8 8.66,15.8 8.66,10.2 29.44,-1.8" fill="#DAD4C6"/>
<polygon points="-1.73,-19.8 29.44,-1.8 8.66,10.2 -22.52,-7.8" fill="#FFFFFF"/>
<polygon points="-24.25,-7.8 8.66,11.2 8.66,10 -24.25,-9" fill="#FFC83D"/>
<polygon points="31.18,-1.8 8.66,11.2 8.66,10 31.18,-3" fill="#E0A100"/>
<polygon points="-1.73,-22 31.18,-3 8.66,10 -24.25,-9" fill="#FFDD80"/>
<g transform="matrix(0.866 0.5 0 1 -24.25 -9)">
<rect x="0" y="0" width="38" height="8" fill="#FFC83D"/>
<rect x="5" y="0" width="2" height="8" fill="#FFDD80"/>
<rect x="31" y="0" width="2" height="8" fill="#FFDD80"/>
</g>
<g transform="matrix(0.866 0.5 -0.866 0.5 -1.73 -22)">
<circle cx="19" cy="13" r="8" fill="#17352D"/>
<path d="M19.82 7.5l-4.12 6.32h3.03l-0.55 4.67l4.12 -6.32h-3.03z" fill="#FFC83D"/>
</g>
</svg>`;
