import { Text as SvgText } from 'react-native-svg';
import { useColors } from '../theme/index.js';

export function ChartLabel(props) {
  return (
    <SvgText
      fill={useColors().muted}
      fontSize={12}
      fontFamily="sans-serif"
      textAnchor="middle"
      {...props}
    />
  );
}
