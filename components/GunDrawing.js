import Svg, { Path } from 'react-native-svg';
import { useColors } from '../theme/index.js';

// Side views on a 240 × 100 grid: the body, and the parts picked out in the accent colour.
const OUTLINES = {
  rifle: {
    body: 'M8 34h40v4h14v-6h62v2h60v4h8l4-16h4l2 16h22v-1h10v8h-10v-1h-40v6h-58v8h-22v6H86l-8 20-14-4 8-24-10-8H48L16 66H8zM88 54v6h12v-6z',
    accent: 'M106 60h18q1 16 7 28l-17 6q-7-16-8-34zM80 18h30v10h-6v3H86v-3h-6z',
  },
  smg: {
    body: 'M36 30h8v4h36v-6h4v-7h8v7h76v-9h7v9h5v8h24v8h-24v8h-14v26h-11V52h-17v14h-18l-3 10H99l5-24H80V42H44v18h-8zM123 53l-2 9h13v-9z',
    accent: 'M100 78h16l-4 18H96zM112 14h26v9h-5v4h-16v-4h-5z',
  },
  pistol: {
    body: 'M68 40h108v8h-36v10q0 8-8 8h-22l-7 24H68l11-38q1-6-11-8zM114 49l-3 12h19q5 0 5-5v-7z',
    accent: 'M72 20h3v-4h7v4h86v-4h5v4h5v18H70z',
  },
  shotgun: {
    body: 'M6 46l50-4 8 2 12-10h150v-3h4v3h4v8H126v3h88v7h-88v2h-22q0 11-12 11T80 54l-16 8-8-2L8 74zM85 54q0 7 7 7t7-7z',
    accent: 'M138 43h52v11q0 3-3 3h-46q-3 0-3-3z',
  },
  other: {
    body: 'M120 10a40 40 0 1 0 .01 0zM120 18a32 32 0 1 1-.01 0zM117 18h6v18h-6zM117 64h6v18h-6zM88 47h18v6H88zM134 47h18v6h-18z',
    accent: 'M120 43a7 7 0 1 0 .01 0z',
  },
};

export function GunDrawing({ type, width }) {
  const colors = useColors();
  return (
    <Svg aria-hidden viewBox="0 0 240 100" width={width} height={width / 2.4}>
      <Path d={OUTLINES[type].body} fill={colors.muted} fillRule="evenodd" />
      <Path d={OUTLINES[type].accent} fill={colors.accent} />
    </Svg>
  );
}
