export const heatPumpSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-34 -50 92 92">
<g transform="matrix(0.87 0.5 -0.87 0.5 -0.87 -1.5)">
<rect x="0" y="0" width="54" height="26" rx="6" fill="#000" opacity=".08"/>
</g>
<polygon points="-10.29,10.26 -5.61,12.96 -5.61,9.72 -10.29,7.02" fill="#38463F"/>
<polygon points="7.48,5.4 -5.61,12.96 -5.61,9.72 7.48,2.16" fill="#26332D"/>
<polygon points="2.81,-0.54 7.48,2.16 -5.61,9.72 -10.29,7.02" fill="#555"/>
<polygon points="18.71,27 23.38,29.7 23.38,26.46 18.71,23.76" fill="#38463F"/>
<polygon points="36.48,22.14 23.38,29.7 23.38,26.46 36.48,18.9" fill="#26332D"/>
<polygon points="31.8,16.2 36.48,18.9 23.38,26.46 18.71,23.76" fill="#555"/>
<polygon points="-14.96,5.4 26.19,29.16 26.19,-5.4 -14.96,-29.16" fill="#F3EFE6"/>
<polygon points="41.15,20.52 26.19,29.16 26.19,-5.4 41.15,-14.04" fill="#DAD4C6"/>
<polygon points="0,-37.8 41.15,-14.04 26.19,-5.4 -14.96,-29.16" fill="#FFFFFF"/>
<g transform="matrix(0.87 0.5 0 1 -14.96 -29.16)">
<circle cx="17.28" cy="17.28" r="12.96" fill="#17352D"/>
<ellipse cx="17.28" cy="11.45" rx="3.11" ry="5.18" fill="#5F8277" transform="rotate(20 17.28 17.28)"/>
<ellipse cx="17.28" cy="11.45" rx="3.11" ry="5.18" fill="#5F8277" transform="rotate(140 17.28 17.28)"/>
<ellipse cx="17.28" cy="11.45" rx="3.11" ry="5.18" fill="#5F8277" transform="rotate(260 17.28 17.28)"/>
<circle cx="17.28" cy="17.28" r="2.2" fill="#F3EFE6"/>
<circle cx="17.28" cy="17.28" r="12.96" fill="none" stroke="#C9C3B4" stroke-width="1.17"/>
<rect x="35.64" y="5.4" width="7.56" height="2.59" rx="1.296" fill="#E8622C"/>
<rect x="35.64" y="12.96" width="7.56" height="1.19" rx="0.54" fill="#CFC9BA"/>
<rect x="35.64" y="17.28" width="7.56" height="1.19" rx="0.54" fill="#CFC9BA"/>
<rect x="35.64" y="21.6" width="7.56" height="1.19" rx="0.54" fill="#CFC9BA"/>
<rect x="35.64" y="25.92" width="7.56" height="1.19" rx="0.54" fill="#CFC9BA"/>
</g>
</svg>`;
