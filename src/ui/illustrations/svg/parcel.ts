export const parcelSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-39 -38 88 88">
<g transform="matrix(0.866 0.5 -0.866 0.5 0 -3)">
<rect width="52" height="40" rx="6" fill="#000" opacity=".08"/>
</g>
<polygon points="-25.98,15 8.66,35 8.66,9 -25.98,-11" fill="#D9AE72"/>
<polygon points="34.64,20 8.66,35 8.66,9 34.64,-6" fill="#BF9255"/>
<polygon points="0,-26 34.64,-6 8.66,9 -25.98,-11" fill="#EBCB9B"/>
<g transform="matrix(0.866 0.5 -0.866 0.5 0 -26)">
<rect x="0" y="11.5" width="40" height="7" fill="#FFDD80"/>
</g>
<g transform="matrix(0.866 -0.5 0 1 8.66 9)">
<rect x="11.5" y="0" width="7" height="11" fill="#FFC83D"/>
</g>
<g transform="matrix(0.866 0.5 0 1 -25.98 -11)">
<rect x="5" y="8" width="18" height="12" rx="1.5" fill="#FFFFFF"/>
<path d="M8 12h12M8 16h7" fill="none" stroke="#17352D" stroke-width="1.4" stroke-linecap="round" stroke-linejoin="round"/>
<path d="M32 20v-9m-3 3l3-3 3 3" fill="none" stroke="#17352D" stroke-width="1.4" stroke-linecap="round" stroke-linejoin="round"/>
</g>
</svg>`;
