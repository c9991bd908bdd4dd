export const pvSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-34 -48 92 92">
<circle cx="38" cy="-32" r="14" fill="#FFC83D" opacity=".12"/>
<circle cx="38" cy="-32" r="10.88" fill="#FFC83D" opacity=".2"/>
<circle cx="38" cy="-32" r="8" fill="#FFC83D"/>
<g transform="matrix(0.87 0.5 -0.87 0.5 -1.73 1)">
<rect x="0" y="0" width="54" height="30" rx="6" fill="#000" opacity=".08"/>
</g>
<polygon points="0,6 1.73,7 1.73,-17 0,-18" fill="#6B7B75"/>
<polygon points="3.46,6 1.73,7 1.73,-17 3.46,-18" fill="#55635E"/>
<polygon points="1.73,-19 3.46,-18 1.73,-17 0,-18" fill="#888"/>
<polygon points="31.18,24 32.91,25 32.91,1 31.18,0" fill="#6B7B75"/>
<polygon points="34.64,24 32.91,25 32.91,1 34.64,0" fill="#55635E"/>
<polygon points="32.91,-1 34.64,0 32.91,1 31.18,0" fill="#888"/>
<polygon points="-24.25,10 19.05,35 43.3,-5 43.3,-2.6 19.05,37.4 -24.25,12.4" fill="#B8C6D6"/>
<polygon points="0,-30 43.3,-5 19.05,35 -24.25,10" fill="#E6EEF8"/>
<polygon points="0.36,-27.9 10.06,-22.3 2.96,-10.58 -6.74,-16.18" fill="#27599B"/>
<polygon points="-7.35,-15.18 2.35,-9.58 -4.75,2.14 -14.45,-3.46" fill="#27599B"/>
<polygon points="-15.06,-2.46 -5.36,3.14 -12.46,14.86 -22.16,9.26" fill="#3F7FC4"/>
<polygon points="10.76,-21.9 20.46,-16.3 13.35,-4.58 3.65,-10.18" fill="#27599B"/>
<polygon points="3.04,-9.18 12.74,-3.58 5.64,8.14 -4.06,2.54" fill="#3F7FC4"/>
<polygon points="-4.67,3.54 5.03,9.14 -2.07,20.86 -11.77,15.26" fill="#3F7FC4"/>
<polygon points="21.15,-15.9 30.85,-10.3 23.74,1.42 14.04,-4.18" fill="#3F7FC4"/>
<polygon points="13.44,-3.18 23.14,2.42 16.03,14.14 6.33,8.54" fill="#3F7FC4"/>
<polygon points="5.73,9.54 15.43,15.14 8.32,26.86 -1.38,21.26" fill="#27599B"/>
<polygon points="31.54,-9.9 41.24,-4.3 34.14,7.42 24.44,1.82" fill="#3F7FC4"/>
<polygon points="23.83,2.82 33.53,8.42 26.42,20.14 16.72,14.54" fill="#27599B"/>
<polygon points="16.12,15.54 25.82,21.14 18.71,32.86 9.01,27.26" fill="#27599B"/>
</svg>`;
