import { useQuery } from '@tanstack/react-query';
import { ScrollView, TextInput } from 'react-native';
import { useStore } from 'zustand';
import { Chip } from '../../components/Chip.js';
import { Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { showToast } from '../../hooks/feedback.js';
import { NONE } from '../../hooks/queries.js';
import { RADIUS, SPACE, themedStyles } from '../../theme/index.js';
import { controls } from '../controls.js';
import { chosenField, POSITIONS } from '../standIns/location.js';
import { MEDIA_STORES } from '../standIns/mediaStore.js';
import { push } from '../standIns/push.js';
import { TEST_LOGINS } from '../testLogins.js';

const LOGINS = [
  { label: 'New player' },
  { label: 'Veteran', key: TEST_LOGINS.veteran.key },
  { label: 'Second player', key: TEST_LOGINS.second.key },
];

function Group({ title, hint, children }) {
  return (
    <Stack>
      <Text variant="strong">{title}</Text>
      {hint && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
      <Stack row wrap gap="sm">
        {children}
      </Stack>
    </Stack>
  );
}

function Choices({ control, options }) {
  const chosen = useStore(controls, (state) => state[control]);
  return Object.entries(options).map(([value, { label }]) => (
    <Chip
      key={value}
      role="radio"
      label={label}
      selected={value === chosen}
      onPress={() => controls.setState({ [control]: value })}
    />
  ));
}

export function DevPanel({ services: { session, keyStore, catalogue, queryClient } }) {
  const styles = useStyles();
  const fieldName = useStore(controls, (state) => state.fieldName);
  const fields = useQuery(catalogue.query('fields'), queryClient).data?.rows ?? NONE;

  async function logIn(key) {
    await session.signOut();
    await (key ? keyStore.write(key) : keyStore.erase());
    await session.signIn().catch(({ code }) => showToast(`The test login failed: ${code}`));
  }

  return (
    <ScrollView>
      <Stack gap="lg" pad="lg">
        <Text variant="title">Dev panel</Text>
        <Group title="Test logins" hint="The veteran has two years of records.">
          {LOGINS.map(({ label, key }) => (
            <Chip key={label} icon="login" label={label} onPress={() => logIn(key)} />
          ))}
        </Group>
        <Group
          title="Position"
          hint={`Measured from the field on screen, or else from ${chosenField(fields, fieldName)?.name ?? 'the field named here'}.`}
        >
          <TextInput
            aria-label="Chosen field"
            value={fieldName}
            style={styles.input}
            onChangeText={(text) => controls.setState({ fieldName: text })}
          />
          <Choices control="position" options={POSITIONS} />
        </Group>
        <Group title="Avatar store">
          <Choices control="mediaStore" options={MEDIA_STORES} />
        </Group>
        <Group title="Push">
          <Chip
            icon="bell-outline"
            label="Emit a test message"
            onPress={() => push.emit({ body: 'Test message: check your requests' })}
          />
        </Group>
      </Stack>
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    width: '100%',
    marginVertical: SPACE.xs,
    padding: SPACE.md,
    borderRadius: RADIUS.sm,
    color: colors.text,
    backgroundColor: colors.well,
  },
}));
