/** The colours of the cabin illustration. */
export const scenes = {
  summer: {
    zenith: '#7DB8F0',
    horizon: '#DCECF8',
    mountain: '#8CA7C2',
    peak: '#EEF4FA',
    hill: '#5C917B',
    ground: '#22493B',
    wall: '#A8402F',
  },
  winter: {
    zenith: '#54557F',
    horizon: '#EBAE92',
    mountain: '#7C7EA8',
    peak: '#DCE0F0',
    hill: '#C8D2E6',
    ground: '#2A3351',
    wall: '#5B3A2B',
  },
  autumn: {
    zenith: '#79A9C4',
    horizon: '#F8E3B8',
    mountain: '#9A94A6',
    peak: '#F4EEE8',
    hill: '#C98F4A',
    ground: '#3A4231',
    wall: '#3F566B',
  },
  night: {
    zenith: '#17559A',
    horizon: '#3179C2',
    mountain: '#2565A9',
    // No snow, because the sign-in text can overlap the summits.
    peak: '#2565A9',
    hill: '#194D88',
    ground: '#0C2C52',
    wall: '#123A6B',
  },
};
export type SceneName = keyof typeof scenes;

const COVER_SCENES = ['summer', 'winter', 'autumn'] as const;

/** The cover of a property without photos. It is the same for every member. */
export function getCoverScene(propertyId: string): SceneName {
  const sceneIndex = Number.parseInt(propertyId.slice(0, 4), 16) % COVER_SCENES.length;
  return COVER_SCENES[sceneIndex] ?? 'summer';
}
