import { StyleSheet } from 'react-native';
import { CountBadge } from './CountBadge.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

export function IconButton({ icon, tone, badge, ...props }) {
  return (
    <Touchable style={styles.button} {...props}>
      <Icon name={icon} tone={tone} />
      <CountBadge count={badge} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
  badge: { position: 'absolute', top: 4, right: 2 },
});
