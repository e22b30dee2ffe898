import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useWording } from '../contexts/LanguageContext.js';
import { SPACE } from '../theme/index.js';
import { IconButton } from './IconButton.js';
import { Stack } from './Stack.js';
import { Text } from './Text.js';

/** A `root` screen has a large title and no way back. `actions` are IconButton props. */
export function Header({ title, subtitle, root, actions = [] }) {
  const { t } = useWording();
  const navigation = useNavigation();
  return (
    <Stack row style={styles.header}>
      {!root && (
        <IconButton icon="chevron-left" label={t('common.back')} onPress={navigation.goBack} />
      )}
      <Stack fill style={[root && styles.rootTitle, actions.length === 0 && styles.lastItem]}>
        <Text role="heading" variant={root ? 'display' : 'title'} numberOfLines={1}>
          {title}
        </Text>
        {subtitle}
      </Stack>
      {actions.filter(Boolean).map((action, index) => (
        <IconButton key={index} {...action} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, padding: SPACE.xs },
  lastItem: { paddingRight: SPACE.md },
  rootTitle: { paddingLeft: SPACE.md },
});
