import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { AppContext } from '../../src/context.js';
import { photos } from '../../src/db/schema/properties.js';

const WIDTH = 1_200;
const HEIGHT = 750;

const SCENES = {
  summer: {
    caption: 'Seen from the road',
    sky: ['#78B4EE', '#E4F1FB'],
    sun: '#FFF4CF',
    mountains: '#8BA6C1',
    hills: '#5C9179',
    ground: '#22493B',
    wall: '#A93F2F',
  },
  autumn: {
    caption: 'September colours',
    sky: ['#E9A86B', '#FBE9CF'],
    sun: '#FFF7E3',
    mountains: '#B08E8B',
    hills: '#C27A3A',
    ground: '#4B4326',
    wall: '#A93F2F',
  },
  night: {
    caption: null,
    sky: ['#0B1F3F', '#2A5C9A'],
    sun: '#EEF3FA',
    mountains: '#27497A',
    hills: '#1B3860',
    ground: '#0B1C33',
    wall: '#5E2B2E',
  },
  winter: {
    caption: 'First snow',
    sky: ['#6E6A8E', '#F0B899'],
    sun: '#FFE6C7',
    mountains: '#7B7EA8',
    hills: '#C9D3E6',
    ground: '#2A3350',
    wall: '#5B3A29',
  },
};

type SceneName = keyof typeof SCENES;

function drawTree(x: number, scale: number): string {
  return `<path transform="translate(${x} 620) scale(${scale})" d="M0-200 42-128H22L62-62H36L78 0H-78L-36-62H-62L-22-128H-42Z"/>`;
}

function drawScene(sceneName: SceneName): string {
  const { sky, sun, mountains, hills, ground, wall } = SCENES[sceneName];
  const trees = [
    drawTree(70, 1.5),
    drawTree(185, 1.15),
    drawTree(285, 0.8),
    drawTree(1_020, 1.1),
    drawTree(1_135, 1.6),
  ];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="sky" x2="0" y2="0.6"><stop stop-color="${sky[0]}"/><stop offset="1" stop-color="${sky[1]}"/></linearGradient>
    <rect width="100%" height="100%" fill="url(#sky)"/>
    <circle cx="790" cy="185" r="46" fill="${sun}"/>
    <path d="M0 400 200 220 350 340 540 160 790 370 950 260 1200 420V750H0Z" fill="${mountains}"/>
    <path d="M0 470Q280 380 600 470T1200 450V750H0Z" fill="${hills}"/>
    <path d="M600 610V470L715 375 830 470V610Z" fill="${wall}"/>
    <path d="M580 478 715 365 850 478" fill="none" stroke="${ground}" stroke-width="26" stroke-linecap="round" stroke-linejoin="round"/>
    <path d="M636 492h52v52h-52ZM740 492h54v118h-54Z" fill="#FFDF9E"/>
    <g fill="${ground}"><path d="M0 610Q600 570 1200 610V750H0Z"/>${trees.join('')}</g>
  </svg>`;
}

export async function seedPhotos(
  { db, photoStorage }: AppContext,
  propertyId: string,
  sceneNames: SceneName[],
): Promise<void> {
  for (const [order, sceneName] of sceneNames.entries()) {
    const image = await sharp(Buffer.from(drawScene(sceneName)))
      .jpeg({ quality: 90 })
      .toBuffer();
    const storagePath = randomUUID();
    await photoStorage.savePhoto(storagePath, { full: image, thumbnail: image });
    const { caption } = SCENES[sceneName];
    db.insert(photos)
      .values({
        id: randomUUID(),
        propertyId,
        storagePath,
        contentHash: sceneName,
        caption,
        order,
        width: WIDTH,
        height: HEIGHT,
      })
      .run();
    await photoStorage.confirmPhoto(storagePath);
  }
}
