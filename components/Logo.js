import { Image } from 'expo-image';
import icon from '../assets/icon.png';

export function Logo({ size }) {
  return (
    <Image
      accessibilityLabel=""
      source={icon}
      style={{ width: size, height: size, borderRadius: size * 0.22 }}
    />
  );
}
