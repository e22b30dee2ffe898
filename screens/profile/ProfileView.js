import { useNavigation } from '@react-navigation/native';
import { omit } from 'es-toolkit';
import { Card, RowCard, Section } from '../../components/Card.js';
import { CardList } from '../../components/CardList.js';
import { Stack } from '../../components/Stack.js';
import { EmptyState, QueryState } from '../../components/States.js';
import { Text } from '../../components/Text.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useViewer } from '../../contexts/ViewerContext.js';
import { NONE } from '../../hooks/queries.js';
import { AbilityRadar, isRated } from './AbilityRadar.js';
import { EquipmentRow, equipmentSections } from './EquipmentRow.js';
import { ProfileSummary, REGIONS_NAMED, StyleTags } from './ProfileSummary.js';

function Abilities({ profile }) {
  const { t } = useWording();
  const viewer = useViewer();
  const own = viewer.profile?.abilities;
  const compared =
    viewer.uid !== profile.id && isRated(profile.abilities) && isRated(own) ? own : undefined;
  return (
    <Section title={t(compared ? 'profile.abilitiesCompared' : 'profile.abilities')}>
      <Card pad="md">
        {isRated(profile.abilities) ? (
          <AbilityRadar abilities={profile.abilities} compared={compared} />
        ) : (
          <Text centred tone="muted">
            {t('profile.unrated')}
          </Text>
        )}
      </Card>
    </Section>
  );
}

/** A whole profile, read-only. `records` are given only to the player whose profile it is. */
export function ProfileView({ profile, equipment, likes, records, onRefresh }) {
  const { t, format } = useWording();
  const navigation = useNavigation();
  const { bio, styleTags, regions } = profile;
  const hasManyRegions = regions.length > REGIONS_NAMED;

  const header = (
    <>
      <RowCard>
        <ProfileSummary profile={omit(profile, ['styleTags'])} controls={likes} />
        {Boolean(bio || styleTags?.length || hasManyRegions) && (
          <Stack gap="sm" pad="md">
            {Boolean(bio) && <Text>{bio}</Text>}
            {hasManyRegions && (
              <Text variant="caption" tone="muted">
                {format.regions(regions)}
              </Text>
            )}
            <StyleTags tags={styleTags} />
          </Stack>
        )}
      </RowCard>
      <Abilities profile={profile} />
    </>
  );
  const renderRow = (entry) => (
    <EquipmentRow
      entry={entry}
      record={records?.get(entry.id)}
      onPress={entry.gunId && (() => navigation.navigate('Gun', { gunId: entry.gunId }))}
    />
  );
  const empty = (
    <Section title={t('equipment.title')}>
      <RowCard>
        {equipment.data ? (
          <EmptyState title={t('equipment.empty')} />
        ) : (
          <QueryState query={equipment} />
        )}
      </RowCard>
    </Section>
  );
  return (
    <CardList
      header={header}
      sections={equipmentSections(equipment.data ?? NONE, t)}
      renderRow={renderRow}
      empty={empty}
      onRefresh={() => Promise.all([onRefresh(), equipment.refetch()])}
    />
  );
}
