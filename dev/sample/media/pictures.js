const repeat = (count, draw) => Array.from({ length: count }, (_, index) => draw(index)).join('');
const svg = (content) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="720">${content}</svg>`;

/** The ferry on the river, in one lighting state. */
function river({ sky, glow, lamp, moonY }) {
  const ripple = (row) =>
    `<rect x="${700 - row * 9 + ((row * 37) % 30)}" y="${480 + row * 20}" width="${70 + row * 16}" height="4" rx="2" fill="${lamp}" opacity="${0.6 - row * 0.045}"/>`;
  return svg(`
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${sky}"/><stop offset=".65" stop-color="${glow}"/><stop offset="1" stop-color="${sky}"/>
    </linearGradient>
    <rect width="960" height="720" fill="url(#sky)"/>
    <circle cx="750" cy="${moonY}" r="56" fill="${lamp}" opacity=".9"/>
    <path d="M0 430q120-60 260-10t320 20 380-10v40H0z" fill="${sky}" opacity=".75"/>
    <rect y="470" width="960" height="250" fill="${sky}" opacity=".55"/>
    ${repeat(11, ripple)}
    <path d="M110 500h520l-60 84H160zM200 410h330v92H200zM270 350h150v62H270zM440 300h44v112h-44zM168 290h6v212h-6z" fill="#0b1020"/>
    ${repeat(6, (index) => `<rect x="${224 + index * 50}" y="436" width="30" height="34" rx="6" fill="${lamp}"/>`)}
    ${repeat(9, (index) => `<circle cx="${186 + index * 30}" cy="${326 - (index - 4) ** 2 * 1.7}" r="5" fill="${lamp}"/>`)}`);
}

function costume({ coat, trim, hem }) {
  return svg(`
    <rect width="960" height="720" fill="#efe6d5"/>
    <circle cx="380" cy="120" r="52" fill="#d6b494"/>
    <path d="M335 480h36v190h-52zM389 480h36l16 190h-52z" fill="#3a3340"/>
    <path d="M310 185h140l78 215-38 14-42-112 34 ${hem - 302}H278l34-${hem - 302}-42 112-38-14z" fill="${coat}"/>
    <path d="M326 172h108v38h-22v130h-32V210h-54z" fill="${trim}"/>
    ${repeat(4, (index) => `<circle cx="356" cy="${250 + index * 50}" r="7" fill="#e8c66a"/>`)}
    ${[coat, trim, '#3a3340'].map((cloth, index) => `<rect x="660" y="${130 + index * 160}" width="170" height="130" rx="6" fill="${cloth}"/>`).join('')}`);
}

const groundPlan = () =>
  svg(`
    <rect width="960" height="720" fill="#12365e"/>
    ${repeat(24, (index) => `<path d="M${index * 40} 0v720M0 ${index * 40}h960" stroke="#fff" opacity=".08"/>`)}
    <g fill="none" stroke="#dcecff" stroke-width="4">
      <path d="M200 600H80V80h800v520H760q-280 110-560 0z"/>
      <circle cx="480" cy="350" r="200" stroke-dasharray="14 10"/>
      <path d="M320 280h250l90 70-90 70H320zM370 315h110v70H370z"/>
      ${repeat(3, (index) => `<path d="M80 ${220 + index * 120}h110M770 ${220 + index * 120}h110"/>`)}
    </g>`);

export const PICTURES = [
  {
    by: 'lucia',
    folder: 'Design/Lighting states',
    name: 'Act 1 dusk.jpg',
    drawing: river({ sky: '#2b1b4d', glow: '#f08a5d', lamp: '#ffe3a3', moonY: 380 }),
  },
  {
    by: 'lucia',
    folder: 'Design/Lighting states',
    name: 'Act 1 fog.jpg',
    drawing: river({ sky: '#27343f', glow: '#93a7ad', lamp: '#e4efe9', moonY: 240 }),
  },
  {
    by: 'lucia',
    folder: 'Design/Lighting states',
    name: 'Act 2 midnight.jpg',
    drawing: river({ sky: '#070f2b', glow: '#27508f', lamp: '#dfe9ff', moonY: 130 }),
  },
  {
    by: 'lucia',
    folder: 'Design/Lighting states',
    name: 'Act 2 sunrise.jpg',
    drawing: river({ sky: '#3f6b9c', glow: '#ffc9a0', lamp: '#fff4d1', moonY: 350 }),
  },
  {
    by: 'dafydd',
    folder: 'Design/Costumes',
    name: 'Nell, deck coat.jpg',
    drawing: costume({ coat: '#1f4e5f', trim: '#c8553d', hem: 560 }),
  },
  {
    by: 'dafydd',
    folder: 'Design/Costumes',
    name: 'Arlo, travelling jacket.jpg',
    drawing: costume({ coat: '#7a5438', trim: '#4f7259', hem: 490 }),
  },
  { by: 'helen', folder: 'Design', name: 'Ground plan.jpg', drawing: groundPlan() },
  {
    by: 'helen',
    folder: '',
    name: 'Poster artwork.jpg',
    drawing: river({ sky: '#1c0a45', glow: '#b0479a', lamp: '#ffd76a', moonY: 190 }),
  },
];
