export const logoSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96">
<rect width="96" height="96" rx="22" fill="#0F3D32"/>
<circle cx="60" cy="36" r="16" fill="#FFC83D"/>
<path d="M22 74V51L44 31l22 20v23z" fill="#FFFFFF" stroke="#0F3D32" stroke-width="12" stroke-linejoin="round"/>
<path d="M22 74V51L44 31l22 20v23z" fill="#FFFFFF" stroke="#FFFFFF" stroke-width="4" stroke-linejoin="round"/>
<rect x="38" y="56" width="12" height="21" rx="6" fill="#0F3D32"/>
<rect x="38" y="66" width="12" height="11" fill="#0F3D32"/>
</svg>`;
