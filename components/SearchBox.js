import { TextInput } from 'react-native';
import { useWording } from '../contexts/LanguageContext.js';
import { RADIUS, SIZE, SPACE, themedStyles, TYPE, useColors } from '../theme/index.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { Stack } from './Stack.js';

export function SearchBox({ label, value, onChange, autoFocus }) {
  const { t } = useWording();
  const styles = useStyles();
  return (
    <Stack row gap="xs" style={styles.box}>
      <Icon name="magnify" size={20} tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={useColors().muted}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          tone="muted"
          label={t('common.clear')}
          onPress={() => onChange('')}
        />
      )}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    marginHorizontal: SPACE.lg,
    marginBottom: SPACE.sm,
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.md,
    backgroundColor: colors.well,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.touch,
    paddingHorizontal: SPACE.xs,
    fontSize: TYPE.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
