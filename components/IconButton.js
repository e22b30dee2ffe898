import { StyleSheet } from 'react-native';
import { CountBadge } from './CountBadge.js';
import { Icon } from './Icon.js';
import { Spinner } from './Spinner.js';
import { Touchable } from './Touchable.js';

export function IconButton({ icon, tone, badge, busy, ...props }) {
  return (
    <Touchable style={styles.button} disabled={busy} {...props}>
      {busy ? <Spinner /> : <Icon name={icon} tone={tone} />}
      <CountBadge count={badge} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
  badge: { position: 'absolute', top: 4, right: 2 },
});
