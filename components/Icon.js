import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { SIZE, useColors } from '../theme/index.js';

export function Icon({ name, size = SIZE.icon, tone = 'text' }) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={useColors()[tone]} />;
}
