export const heatingSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-42 -38 92 92">
<polygon points="-34.64,23 10.39,49 10.39,46 -34.64,20" fill="#D9B896"/>
<polygon points="45.03,29 10.39,49 10.39,46 45.03,26" fill="#C4A07B"/>
<polygon points="0,0 45.03,26 10.39,46 -34.64,20" fill="#F1DCC6"/>
<g transform="matrix(0.87 0.5 -0.87 0.5 0 0)">
<path d="M6 14H43a3.4 3.4 0 0 1 0 6.8H9a3.4 3.4 0 0 0 0 6.8H43a3.4 3.4 0 0 1 0 6.8H6" fill="none" stroke="#D8493C" stroke-width="2.2" stroke-linecap="round"/>
</g>
<polygon points="-0.87,1.5 3.03,3.75 3.03,-22.25 -0.87,-24.5" fill="#F3EFE6"/>
<polygon points="7.36,1.25 3.03,3.75 3.03,-22.25 7.36,-24.75" fill="#DAD4C6"/>
<polygon points="3.46,-27 7.36,-24.75 3.03,-22.25 -0.87,-24.5" fill="#FFFFFF"/>
<polygon points="4.42,4.55 8.31,6.8 8.31,-19.2 4.42,-21.45" fill="#F3EFE6"/>
<polygon points="12.64,4.3 8.31,6.8 8.31,-19.2 12.64,-21.7" fill="#DAD4C6"/>
<polygon points="8.75,-23.95 12.64,-21.7 8.31,-19.2 4.42,-21.45" fill="#FFFFFF"/>
<polygon points="9.7,7.6 13.6,9.85 13.6,-16.15 9.7,-18.4" fill="#F3EFE6"/>
<polygon points="17.93,7.35 13.6,9.85 13.6,-16.15 17.93,-18.65" fill="#DAD4C6"/>
<polygon points="14.03,-20.9 17.93,-18.65 13.6,-16.15 9.7,-18.4" fill="#FFFFFF"/>
<polygon points="14.98,10.65 18.88,12.9 18.88,-13.1 14.98,-15.35" fill="#F3EFE6"/>
<polygon points="23.21,10.4 18.88,12.9 18.88,-13.1 23.21,-15.6" fill="#DAD4C6"/>
<polygon points="19.31,-17.85 23.21,-15.6 18.88,-13.1 14.98,-15.35" fill="#FFFFFF"/>
<polygon points="20.26,13.7 24.16,15.95 24.16,-10.05 20.26,-12.3" fill="#F3EFE6"/>
<polygon points="28.49,13.45 24.16,15.95 24.16,-10.05 28.49,-12.55" fill="#DAD4C6"/>
<polygon points="24.6,-14.8 28.49,-12.55 24.16,-10.05 20.26,-12.3" fill="#FFFFFF"/>
<polygon points="25.55,16.75 29.44,19 29.44,-7 25.55,-9.25" fill="#F3EFE6"/>
<polygon points="33.77,16.5 29.44,19 29.44,-7 33.77,-9.5" fill="#DAD4C6"/>
<polygon points="29.88,-11.75 33.77,-9.5 29.44,-7 25.55,-9.25" fill="#FFFFFF"/>
<polygon points="30.83,19.8 34.73,22.05 34.73,-3.95 30.83,-6.2" fill="#F3EFE6"/>
<polygon points="39.06,19.55 34.73,22.05 34.73,-3.95 39.06,-6.45" fill="#DAD4C6"/>
<polygon points="35.16,-8.7 39.06,-6.45 34.73,-3.95 30.83,-6.2" fill="#FFFFFF"/>
<polygon points="36.37,2 39.84,4 39.84,0.6 36.37,-1.4" fill="#D8493C"/>
<polygon points="42.44,2.5 39.84,4 39.84,0.6 42.44,-0.9" fill="#B53A2F"/>
<polygon points="38.97,-2.9 42.44,-0.9 39.84,0.6 36.37,-1.4" fill="#F07A6C"/>
</svg>`;
