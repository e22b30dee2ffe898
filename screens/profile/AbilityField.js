import { ABILITIES, ABILITY_LEVELS } from '@sabacho/functions/models/profile.js';
import { omit } from 'es-toolkit';
import { useController } from 'react-hook-form';
import { Card, Section } from '../../components/Card.js';
import { Key, KeyRow } from '../../components/Key.js';
import { Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { useWording } from '../../contexts/LanguageContext.js';

/** The `abilities` of a profile form. Tapping the chosen level again leaves that ability unrated. */
export function AbilityField({ form }) {
  const { t } = useWording();
  const { field } = useController({ control: form.control, name: 'abilities' });
  const levels = field.value;
  const rate = (ability, level) =>
    field.onChange(
      levels[ability] === level ? omit(levels, [ability]) : { ...levels, [ability]: level },
    );

  function renderAbility(ability) {
    const name = t(`abilities.${ability}.name`);
    const meaningOf = (level) => t(`abilities.${ability}.levels.${level - 1}`);
    return (
      <Stack key={ability} gap="xs">
        <Text variant="label">{name}</Text>
        <KeyRow role="radiogroup" aria-label={name}>
          {ABILITY_LEVELS.map((level) => (
            <Key
              key={level}
              text={level}
              label={`${name} ${level}`}
              accessibilityHint={meaningOf(level)}
              selected={levels[ability] === level}
              onPress={() => rate(ability, level)}
            />
          ))}
        </KeyRow>
        <Text variant="small" tone="muted">
          {levels[ability] ? meaningOf(levels[ability]) : t('profile.unrated')}
        </Text>
      </Stack>
    );
  }

  return (
    <Section title={t('profile.abilities')}>
      <Card>{ABILITIES.map(renderAbility)}</Card>
    </Section>
  );
}
