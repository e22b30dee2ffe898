import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { useAvatarUri } from '../hooks/profile.js';
import { RADIUS, themedStyles } from '../theme/index.js';
import { Stack } from './Stack.js';
import { Text } from './Text.js';

/** The player's picture, or the first letter of their name. */
export function Avatar({ profile, size }) {
  const styles = useStyles();
  const uri = useAvatarUri(profile.avatarUrl);
  const [initial] = profile.displayName.toUpperCase();
  return (
    <Stack centred aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      {uri ? (
        <Image alt="" source={{ uri }} style={StyleSheet.absoluteFill} />
      ) : (
        <Text
          variant="strong"
          tone="onAccent"
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
        >
          {initial}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  avatar: { borderRadius: RADIUS.round, backgroundColor: colors.accent, overflow: 'hidden' },
}));
