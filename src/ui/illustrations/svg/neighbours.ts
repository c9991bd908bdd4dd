export const neighboursSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-48 -50 104 104">
<g transform="matrix(0.866 0.5 -0.866 0.5 22.52 -17)">
<rect x="0" y="0" width="36" height="78" rx="7" fill="#8FCB9B"/>
</g>
<polygon points="4.33,-2.5 23.38,8.5 23.38,-6.5 4.33,-17.5" fill="#F3EFE6"/>
<polygon points="40.7,-1.5 23.38,8.5 23.38,-6.5 40.7,-16.5" fill="#DAD4C6"/>
<polygon points="40.7,-16.5 23.38,-6.5 32.04,-20.5" fill="#DAD4C6"/>
<polygon points="11.69,-32.85 33.34,-20.35 43.3,-15.7 41.13,-16.95" fill="#C44D1C"/>
<polygon points="11.69,-32.85 33.34,-20.35 22.95,-3.75 1.3,-16.25" fill="#E8622C"/>
<g transform="matrix(0.866 0.5 0 1 4.33 -17.5)">
<rect x="3.3" y="5.25" width="4.4" height="9.75" fill="#B9773C"/>
<rect x="11.44" y="4.8" width="6.6" height="5.4" fill="#FFD36B"/>
</g>
<g transform="matrix(0.866 -0.5 0 1 23.38 -6.5)">
<rect x="6" y="3.75" width="8" height="6" fill="#F2B93B"/>
</g>
<polygon points="-36.37,21 -17.32,32 -17.32,17 -36.37,6" fill="#F3EFE6"/>
<polygon points="0,22 -17.32,32 -17.32,17 0,7" fill="#DAD4C6"/>
<polygon points="0,7 -17.32,17 -8.66,3" fill="#DAD4C6"/>
<polygon points="-29.01,-9.35 -7.36,3.15 2.6,7.8 0.43,6.55" fill="#155C40"/>
<polygon points="-29.01,-9.35 -7.36,3.15 -17.75,19.75 -39.4,7.25" fill="#1F7A55"/>
<g transform="matrix(0.866 0.5 0 1 -36.37 6)">
<rect x="3.3" y="5.25" width="4.4" height="9.75" fill="#B9773C"/>
<rect x="11.44" y="4.8" width="6.6" height="5.4" fill="#FFD36B"/>
</g>
<g transform="matrix(0.866 -0.5 0 1 -17.32 17)">
<rect x="6" y="3.75" width="8" height="6" fill="#F2B93B"/>
</g>
<circle cx="-13" cy="-27" r="9" fill="#FFC83D"/>
<path d="M-13-22.5c-8-5.5-4-11 0-7.2 4-3.8 8 1.7 0 7.2z" fill="#17352D"/>
</svg>`;
