import { ABILITIES, ABILITY_LEVELS } from '@sabacho/functions/models/profile.js';
import { Fragment } from 'react';
import { View } from 'react-native';
import Svg, { Line, Polygon } from 'react-native-svg';
import { ChartLabel } from '../../components/ChartLabel.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useColors } from '../../theme/index.js';
import { DASH, dotted } from '../../utils/format.js';

const WIDTH = 300;
const HEIGHT = 190;
const RADIUS_PER_LEVEL = 14.5;
const TOP_LEVEL = ABILITY_LEVELS.at(-1);

// Each ability's direction from the centre, and how its label hangs off the tip.
const AXES = {
  stamina: { across: 0, down: -1, textAnchor: 'middle' },
  shooting: { across: 1, down: 0, textAnchor: 'start' },
  teamwork: { across: 0, down: 1, textAnchor: 'middle' },
  strategy: { across: -1, down: 0, textAnchor: 'end' },
};

const pointAt = (ability, level) => [
  WIDTH / 2 + AXES[ability].across * level * RADIUS_PER_LEVEL,
  HEIGHT / 2 + AXES[ability].down * level * RADIUS_PER_LEVEL,
];

const outline = (levelOf) =>
  ABILITIES.map((ability) => pointAt(ability, levelOf(ability) ?? 0)).join(' ');

export const isRated = (abilities = {}) => Object.keys(abilities).length > 0;

/** `compared` is drawn over the player's shape as a dotted line. */
export function AbilityRadar({ abilities, compared }) {
  const { t } = useWording();
  const colors = useColors();
  const inWords = (levels) =>
    ABILITIES.map(
      (ability) => `${t(`abilities.${ability}.name`)} ${levels[ability] ?? t('profile.unrated')}`,
    ).join(', ');
  const label = dotted(
    inWords(abilities),
    compared && t('profile.yours', { levels: inWords(compared) }),
  );

  function renderAxis(ability) {
    const [x, y] = pointAt(ability, TOP_LEVEL);
    const { across, down, textAnchor } = AXES[ability];
    return (
      <Fragment key={ability}>
        <Line x1={WIDTH / 2} y1={HEIGHT / 2} x2={x} y2={y} stroke={colors.line} />
        <ChartLabel
          x={x + across * 7}
          y={y + down * 13 + 4.5}
          fontSize={13}
          textAnchor={textAnchor}
        >
          {[t(`abilities.${ability}.name`), abilities[ability] ?? DASH].join(' ')}
        </ChartLabel>
      </Fragment>
    );
  }

  return (
    <View accessible role="img" aria-label={label}>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {ABILITY_LEVELS.map((level) => (
          <Polygon key={level} points={outline(() => level)} fill="none" stroke={colors.line} />
        ))}
        {ABILITIES.map(renderAxis)}
        <Polygon
          points={outline((ability) => abilities[ability])}
          fill={colors.accent}
          fillOpacity={0.45}
          stroke={colors.accentText}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {compared && (
          <Polygon
            points={outline((ability) => compared[ability])}
            fill="none"
            stroke={colors.text}
            strokeWidth={1.5}
            strokeDasharray="4 3"
          />
        )}
      </Svg>
    </View>
  );
}
