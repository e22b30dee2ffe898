import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.js';
import { CardList } from '../../components/CardList.js';
import { NearbyButton } from '../../components/NearbyButton.js';
import { Stack } from '../../components/Stack.js';
import { EmptyState } from '../../components/States.js';
import { Text } from '../../components/Text.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useSignInFirst } from '../../hooks/account.js';
import { SPACE } from '../../theme/index.js';
import { latestAsOf } from '../../utils/fields.js';
import { dotted } from '../../utils/format.js';
import { FieldRow } from './FieldRow.js';

export function FieldList({ catalogue, mine, others, resetOn }) {
  const { t, format } = useWording();
  const services = useServices();
  const navigation = useNavigation();
  const signInFirst = useSignInFirst();

  const sections = useMemo(
    () => [
      { title: t('fields.inMyRegion'), rows: mine },
      { title: mine.length > 0 && t('fields.elsewhere'), rows: others },
    ],
    [t, mine, others],
  );
  const asOf = useMemo(() => latestAsOf(catalogue), [catalogue]);
  const shown = mine.length + others.length;

  const header = (
    <Stack style={styles.header}>
      <NearbyButton />
      <Stack row>
        <Text variant="caption" tone="muted" style={styles.count}>
          {dotted(
            t(shown < catalogue.length ? 'fields.countOf' : 'fields.count', {
              shown,
              count: catalogue.length,
            }),
            asOf && t('fields.asOf', { date: format.period(asOf) }),
          )}
        </Text>
        <Button
          compact
          kind="link"
          label={t('inquiry.missing')}
          onPress={signInFirst(() => navigation.navigate('Inquiry'))}
        />
      </Stack>
    </Stack>
  );

  return (
    <CardList
      sections={sections}
      renderRow={(field) => <FieldRow field={field} />}
      header={header}
      empty={
        <EmptyState icon="magnify" title={t('fields.noMatch')} hint={t('common.noMatchHint')} />
      }
      resetOn={resetOn}
      onRefresh={services.catalogue.refresh}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: -SPACE.md },
  count: { flex: 1, paddingLeft: SPACE.xs },
});
