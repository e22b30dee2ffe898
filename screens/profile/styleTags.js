/** Stored by these names, so that each reader sees them in their own language. */
export const PRESET_STYLES = [
  'attacker',
  'defender',
  'sniper',
  'gunner',
  'flanker',
  'ambusher',
  'cqb',
  'casual',
  'beginner',
];

export const styleLabel = (tag, t) => (PRESET_STYLES.includes(tag) ? t(`styles.${tag}`) : tag);
