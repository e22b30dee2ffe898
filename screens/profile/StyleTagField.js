import { STYLE_TAG_MAX, STYLE_TAGS_MAX } from '@sabacho/functions/models/profile.js';
import { uniq } from 'es-toolkit';
import { useController } from 'react-hook-form';
import { Button } from '../../components/Button.js';
import { Card, Section } from '../../components/Card.js';
import { Chip } from '../../components/Chip.js';
import { Stack } from '../../components/Stack.js';
import { FieldError, TextField } from '../../components/TextField.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { hasWord } from '../../utils/articles.js';
import { toggled } from '../../utils/lists.js';
import { PRESET_STYLES, styleLabel } from './styleTags.js';

/** With `newTag` joined to `styleTags`. Typing a preset's name picks the preset. */
export function withNewTag({ styleTags, newTag }, t) {
  const typed = newTag.trim();
  const tag =
    PRESET_STYLES.find((preset) => hasWord([preset, styleLabel(preset, t)], typed)) ?? typed;
  return tag === '' || hasWord(styleTags, tag) ? styleTags : [...styleTags, tag];
}

/** The `styleTags` of a profile form, and its `newTag`: the player's own, typed but not yet added. */
export function StyleTagField({ form }) {
  const { t } = useWording();
  const { field, fieldState } = useController({ control: form.control, name: 'styleTags' });

  async function addTyped() {
    if (!(await form.trigger('newTag'))) return;
    field.onChange(withNewTag(form.getValues(), t));
    form.setValue('newTag', '');
  }

  return (
    <Section title={t('profile.styles')}>
      <Card>
        <Stack row wrap gap="sm">
          {uniq([...PRESET_STYLES, ...field.value]).map((tag) => (
            <Chip
              key={tag}
              role="checkbox"
              label={styleLabel(tag, t)}
              selected={field.value.includes(tag)}
              onPress={() => field.onChange(toggled(field.value, tag))}
            />
          ))}
        </Stack>
        <FieldError error={fieldState.error} limits={{ max: STYLE_TAGS_MAX }} />
        <TextField
          form={form}
          name="newTag"
          label={t('profile.ownTag')}
          max={STYLE_TAG_MAX}
          onSubmitEditing={addTyped}
          beside={<Button compact kind="secondary" label={t('common.add')} onPress={addTyped} />}
        />
      </Card>
    </Section>
  );
}
