const BUILDING = `<circle cx="104" cy="-48" r="29.75" fill="#FFC83D" opacity=".12"/>
<circle cx="104" cy="-48" r="23.12" fill="#FFC83D" opacity=".2"/>
<circle cx="104" cy="-48" r="17" fill="#FFC83D"/>
<g transform="matrix(0.87 0.5 -0.87 0.5 -6.93 -15)">
<rect x="0" y="0" width="176" height="136" rx="20" fill="#2C7F59"/>
</g>
<g transform="matrix(0.87 0.5 -0.87 0.5 -6.93 -16)">
<rect x="0" y="0" width="176" height="136" rx="20" fill="#2C7F59"/>
</g>
<g transform="matrix(0.87 0.5 -0.87 0.5 -6.93 -17)">
<rect x="0" y="0" width="176" height="136" rx="20" fill="#2C7F59"/>
</g>
<g transform="matrix(0.87 0.5 -0.87 0.5 -6.93 -18)">
<rect x="0" y="0" width="176" height="136" rx="20" fill="#2C7F59"/>
</g>
<g transform="matrix(0.87 0.5 -0.87 0.5 -6.93 -19)">
<rect x="0" y="0" width="176" height="136" rx="20" fill="#2C7F59"/>
</g>
<g transform="matrix(0.87 0.5 -0.87 0.5 -6.93 -20)">
<rect x="0" y="0" width="176" height="136" rx="20" fill="#2C7F59"/>
</g>
<g transform="matrix(0.87 0.5 -0.87 0.5 -6.93 -21)">
<rect x="0" y="0" width="176" height="136" rx="20" fill="#2C7F59"/>
</g>
<g transform="matrix(0.87 0.5 -0.87 0.5 -6.93 -22)">
<rect x="0" y="0" width="176" height="136" rx="20" fill="#8FCB9B"/>
</g>
<polygon points="-62.35,36 27.71,88 90.07,52 102.19,65 36.37,103 -64.09,45" fill="#000" opacity=".09"/>
<g transform="matrix(0.87 0.5 -0.87 0.5 -50.23 43)">
<rect x="0" y="0" width="20" height="46" rx="0" fill="#EFE7D3"/>
</g>
<ellipse cx="-93.53" cy="42" rx="9.35" ry="4.675" fill="#000" opacity=".12"/>
<rect x="-94.81" y="28.4" width="2.55" height="13.6" rx="1" fill="#7A5A3C"/>
<ellipse cx="-93.53" cy="14.8" rx="11.05" ry="17.85" fill="#3E9B6E"/>
<path d="M-93.53 -3.05a11.05 17.85 0 0 1 0 35.7a5.1 17.85 0 0 0 0 -35.7z" fill="#2C7F59"/>
<polygon points="-62.35,36 27.71,88 27.71,38 -62.35,-14" fill="#F3EFE6"/>
<polygon points="90.07,52 27.71,88 27.71,38 90.07,2" fill="#DAD4C6"/>
<polygon points="0,-50 90.07,2 27.71,38 -62.35,-14" fill="#FFFFFF"/>
<polygon points="90.07,2 27.71,38 58.89,-14" fill="#DAD4C6"/>
<g transform="matrix(0.87 0.5 0 1 -62.35 -14)">
<rect x="15" y="18" width="18" height="32" rx="1.5" fill="#B9773F"/>
<circle cx="29.5" cy="35" r="1.1" fill="#FFE9AE"/>
<rect x="44" y="17" width="22" height="20" rx="1.5" fill="#FFD873"/>
<rect x="72" y="17" width="22" height="20" rx="1.5" fill="#FFD873"/>
<rect x="54.3" y="17" width="1.4" height="20" rx="0" fill="#F3EFE6"/>
<rect x="82.3" y="17" width="1.4" height="20" rx="0" fill="#F3EFE6"/>
</g>
<g transform="matrix(0.87 -0.5 0 1 27.71 38)">
<rect x="10" y="13" width="26" height="24" rx="1.5" fill="#F4BE4B"/>
<rect x="22.3" y="13" width="1.4" height="24" rx="0" fill="#DAD4C6"/>
<circle cx="36" cy="-11" r="6" fill="#F4BE4B"/>
</g>
<polygon points="0,-53.33 100.46,4.67 64.09,-14 -36.37,-72" fill="#31423C"/>
<polygon points="100.46,7.67 64.09,-11 27.71,49.67 27.71,46.67 64.09,-14 100.46,4.67" fill="#26342F"/>
<polygon points="-72.75,-8.33 27.71,49.67 27.71,46.67 -72.75,-11.33" fill="#31423C"/>
<polygon points="-36.37,-72 64.09,-14 27.71,46.67 -72.75,-11.33" fill="#4B5F58"/>`;

const BATTERY = `<g transform="matrix(0.87 -0.5 0 1 27.71 38)">
<rect x="48" y="20" width="15" height="26" rx="3" fill="#FFFFFF"/>
<rect x="54.5" y="25" width="2" height="12" rx="1" fill="#35B779"/>
</g>`;

const PANELS = `<polygon points="-33.08,-62.53 -19.75,-54.83 -33.57,-31.78 -46.9,-39.48" fill="#27599B" stroke="#BFD9F5" stroke-width=".6" stroke-linejoin="round"/>
<polygon points="-48.36,-37.05 -35.02,-29.35 -48.84,-6.3 -62.18,-14" fill="#27599B" stroke="#BFD9F5" stroke-width=".6" stroke-linejoin="round"/>
<polygon points="-18.36,-54.03 -5.02,-46.33 -18.84,-23.28 -32.18,-30.98" fill="#27599B" stroke="#BFD9F5" stroke-width=".6" stroke-linejoin="round"/>
<polygon points="-33.64,-28.55 -20.3,-20.85 -34.12,2.2 -47.46,-5.5" fill="#27599B" stroke="#BFD9F5" stroke-width=".6" stroke-linejoin="round"/>
<polygon points="-3.64,-45.53 9.7,-37.83 -4.12,-14.78 -17.46,-22.48" fill="#27599B" stroke="#BFD9F5" stroke-width=".6" stroke-linejoin="round"/>
<polygon points="-18.91,-20.05 -5.58,-12.35 -19.4,10.7 -32.74,3" fill="#3F7FC4" stroke="#BFD9F5" stroke-width=".6" stroke-linejoin="round"/>
<polygon points="11.09,-37.03 24.42,-29.33 10.6,-6.28 -2.74,-13.98" fill="#3F7FC4" stroke="#BFD9F5" stroke-width=".6" stroke-linejoin="round"/>
<polygon points="-4.19,-11.55 9.15,-3.85 -4.68,19.2 -18.01,11.5" fill="#3F7FC4" stroke="#BFD9F5" stroke-width=".6" stroke-linejoin="round"/>
<polygon points="25.81,-28.53 39.14,-20.83 25.32,2.22 11.99,-5.48" fill="#3F7FC4" stroke="#BFD9F5" stroke-width=".6" stroke-linejoin="round"/>
<polygon points="10.53,-3.05 23.87,4.65 10.05,27.7 -3.29,20" fill="#27599B" stroke="#BFD9F5" stroke-width=".6" stroke-linejoin="round"/>
<polygon points="40.53,-20.03 53.87,-12.33 40.05,10.72 26.71,3.02" fill="#27599B" stroke="#BFD9F5" stroke-width=".6" stroke-linejoin="round"/>
<polygon points="25.25,5.45 38.59,13.15 24.77,36.2 11.43,28.5" fill="#27599B" stroke="#BFD9F5" stroke-width=".6" stroke-linejoin="round"/>`;

const OUTDOOR_UNIT = `<polygon points="-24.18,82.84 -21.06,84.64 -21.06,82.48 -24.18,80.68" fill="#38463F"/>
<polygon points="-12.33,79.6 -21.06,84.64 -21.06,82.48 -12.33,77.44" fill="#26332D"/>
<polygon points="-15.45,75.64 -12.33,77.44 -21.06,82.48 -24.18,80.68" fill="#555"/>
<polygon points="-4.85,94 -1.73,95.8 -1.73,93.64 -4.85,91.84" fill="#38463F"/>
<polygon points="7,90.76 -1.73,95.8 -1.73,93.64 7,88.6" fill="#26332D"/>
<polygon points="3.88,86.8 7,88.6 -1.73,93.64 -4.85,91.84" fill="#555"/>
<polygon points="-27.3,79.6 0.14,95.44 0.14,72.4 -27.3,56.56" fill="#F3EFE6"/>
<polygon points="10.12,89.68 0.14,95.44 0.14,72.4 10.12,66.64" fill="#DAD4C6"/>
<polygon points="-17.32,50.8 10.12,66.64 0.14,72.4 -27.3,56.56" fill="#FFFFFF"/>
<g transform="matrix(0.87 0.5 0 1 -27.3 56.56)">
<circle cx="11.52" cy="11.52" r="8.64" fill="#17352D"/>
<ellipse cx="11.52" cy="7.63" rx="2.07" ry="3.46" fill="#5F8277" transform="rotate(20 11.52 11.52)"/>
<ellipse cx="11.52" cy="7.63" rx="2.07" ry="3.46" fill="#5F8277" transform="rotate(140 11.52 11.52)"/>
<ellipse cx="11.52" cy="7.63" rx="2.07" ry="3.46" fill="#5F8277" transform="rotate(260 11.52 11.52)"/>
<circle cx="11.52" cy="11.52" r="1.47" fill="#F3EFE6"/>
<circle cx="11.52" cy="11.52" r="8.64" fill="none" stroke="#C9C3B4" stroke-width="0.78"/>
<rect x="23.76" y="3.6" width="5.04" height="1.73" rx="0.864" fill="#E8622C"/>
<rect x="23.76" y="8.64" width="5.04" height="0.79" rx="0.36" fill="#CFC9BA"/>
<rect x="23.76" y="11.52" width="5.04" height="0.79" rx="0.36" fill="#CFC9BA"/>
<rect x="23.76" y="14.4" width="5.04" height="0.79" rx="0.36" fill="#CFC9BA"/>
<rect x="23.76" y="17.28" width="5.04" height="0.79" rx="0.36" fill="#CFC9BA"/>
</g>`;

const FRONT_TREE = `<ellipse cx="103.92" cy="74" rx="8.8" ry="4.4" fill="#000" opacity=".12"/>
<rect x="102.72" y="61.2" width="2.4" height="12.8" rx="1" fill="#7A5A3C"/>
<ellipse cx="103.92" cy="48.4" rx="10.4" ry="16.8" fill="#58B07F"/>
<path d="M103.92 31.6a10.4 16.8 0 0 1 0 33.6a4.8 16.8 0 0 0 0 -33.6z" fill="#3E9B6E"/>`;

export type HouseEquipment = { hasPanels: boolean; hasOutdoorUnit: boolean; hasBattery: boolean };

export function buildHouseSvg({ hasPanels, hasOutdoorUnit, hasBattery }: HouseEquipment): string {
  return [
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="-124 -96 272 238">',
    BUILDING,
    hasBattery ? BATTERY : '',
    hasPanels ? PANELS : '',
    hasOutdoorUnit ? OUTDOOR_UNIT : '',
    FRONT_TREE,
    '</svg>',
  ].join('');
}
