const password = 'solbakken';

/** The accounts that the dev server seeds, by their role in the property Solbakken. */
export const seededLogins = {
  owner: { email: 'ingrid@example.com', password },
  maintainer: { email: 'maja@example.com', password },
  viewer: { email: 'ole@example.com', password },
};

export type SeededRole = keyof typeof seededLogins;
