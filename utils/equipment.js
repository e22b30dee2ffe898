import { sortBy } from 'es-toolkit';

export const CATEGORY_ICONS = {
  gun: 'pistol',
  gear: 'tshirt-crew-outline',
  optic: 'crosshairs',
  other: 'toolbox-outline',
};

/** The guns that the player still carries, the main one first. */
export const activeGuns = (equipment) =>
  sortBy(
    equipment.filter(({ category, retired }) => category === 'gun' && !retired),
    [({ main }) => (main ? 0 : 1)],
  );
