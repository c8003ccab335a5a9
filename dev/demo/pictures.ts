// Drawings that stand in for the family's photos.

const pickets = [130, 225, 320, 415, 510, 605]
  .map((x) => `<path d="M${x} 520V170l33-45 33 45v350z" fill="#FBF7EE"/>`)
  .join('');

export const SIDE_GATE = `
  <rect width="800" height="600" fill="#BFDCEB"/><circle cx="90" cy="330" r="210" fill="#5E9367"/>
  <circle cx="720" cy="360" r="230" fill="#4C8058"/><rect y="470" width="800" height="130" fill="#B9A98F"/>
  <path d="M120 230h560v36H120zM120 420h560v36H120z" fill="#DDD3BE"/>${pickets}
  <rect x="590" y="305" width="130" height="22" rx="8" fill="#33383B"/>
  <circle cx="650" cy="316" r="92" fill="none" stroke="#E5534B" stroke-width="12"/>`;

export const PHARMACY_BAG = `
  <rect width="800" height="600" fill="#EDE4D5"/><rect y="450" width="800" height="150" fill="#A9825A"/>
  <path d="M170 130h290l25 380H145z" fill="#FFFFFF"/><path d="M170 130h290l4 55H166z" fill="#E3E6E8"/>
  <path d="M292 260h46v50h50v46h-50v50h-46v-50h-50v-46h50z" fill="#2BA896"/>
  <rect x="540" y="330" width="120" height="180" rx="16" fill="#E0922F"/>
  <rect x="530" y="295" width="140" height="48" rx="10" fill="#FFFFFF"/>
  <rect x="540" y="385" width="120" height="75" fill="#FFF8EA"/>`;

export const LEMON_CAKE = `
  <rect width="800" height="600" fill="#F6E3E7"/><rect y="460" width="800" height="140" fill="#C9A37B"/>
  <ellipse cx="400" cy="480" rx="270" ry="36" fill="#FFFFFF"/>
  <rect x="190" y="270" width="420" height="205" rx="26" fill="#F4CF5D"/>
  <path d="M190 385h420v22H190z" fill="#FFF8EA"/><rect x="182" y="255" width="436" height="66" rx="30" fill="#FFF8EA"/>
  <path d="M292 170h16v90h-16zM392 170h16v90h-16zM492 170h16v90h-16z" fill="#2BA896"/>
  <g fill="#E0922F"><circle cx="300" cy="148" r="15"/><circle cx="400" cy="148" r="15"/><circle cx="500" cy="148" r="15"/></g>`;
