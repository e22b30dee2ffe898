import { useNavigation } from '@react-navigation/native';
import { hasPosition } from '@sabacho/functions/models/checkIn.js';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { RowCard, Section } from '../../components/Card.js';
import { Figures } from '../../components/Figures.js';
import { LastVisitNote } from '../../components/LastVisitNote.js';
import { LoadedScreen } from '../../components/LoadedScreen.js';
import { Notice } from '../../components/Notice.js';
import { FactRow, Row } from '../../components/Row.js';
import { Screen, ScreenBody } from '../../components/Screen.js';
import { Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useSignInFirst } from '../../hooks/account.js';
import { useCatalogueRow } from '../../hooks/catalogue.js';
import { useCheckIn } from '../../hooks/checkIn.js';
import { useOpenInBrowser } from '../../hooks/links.js';
import { NONE } from '../../hooks/queries.js';
import { useEntryWindow, useHistory } from '../../hooks/records.js';
import { fieldPins, regionAround } from '../../utils/fields.js';
import { careerTotals, lastNotedVisit } from '../../utils/progress.js';
import { CheckInProblem } from './CheckInProblem.js';

function CheckInFooter({ field, lastVisit }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const signInFirst = useSignInFirst();
  const openLog = (checkInId) => navigation.navigate('MatchLog', { checkInId });
  const checkingIn = useCheckIn(openLog);
  const { isOpen } = useEntryWindow(lastVisit);

  if (isOpen)
    return (
      <Button icon="check" label={t('checkIn.openLog')} onPress={() => openLog(lastVisit.id)} />
    );

  const sendPosition = {
    label: t('checkIn.iAmHere'),
    onPress: signInFirst(() => navigation.navigate('Inquiry', { fieldId: field.id })),
  };
  return (
    <>
      {!hasPosition(field) && (
        <Notice
          icon="map-marker-off-outline"
          message={t('errors.field-no-location')}
          actions={[sendPosition]}
        />
      )}
      <CheckInProblem error={checkingIn.error} fieldId={field.id} />
      <Button
        icon="map-marker-check"
        label={t('checkIn.action')}
        disabled={!hasPosition(field)}
        busy={checkingIn.isPending}
        onPress={signInFirst(() => checkingIn.mutate(field.id))}
      />
    </>
  );
}

function MapSnippet({ field }) {
  const { t } = useWording();
  const { PinMap } = useServices();
  return (
    <RowCard>
      {PinMap && (
        <View role="img" aria-label={t('fields.mapOf', { name: field.name })} style={styles.map}>
          <PinMap pins={fieldPins([field])} region={regionAround([field])} />
        </View>
      )}
      {field.precision === 'approximate' && (
        <Notice icon="map-marker-question-outline" message={t('fields.approximate')} banner />
      )}
    </RowCard>
  );
}

function OwnRecord({ visits }) {
  const { t } = useWording();
  return (
    <Section title={t('fields.myRecord')}>
      <RowCard>
        <Figures
          tally={{ ...careerTotals(visits), checkIns: visits.length }}
          names={['checkIns', 'games', 'winRate', 'ratio']}
        />
      </RowCard>
    </Section>
  );
}

function FieldDetail({ field }) {
  const { t, format } = useWording();
  const checkIns = useHistory().data;
  const openInBrowser = useOpenInBrowser();
  const visits = (checkIns ?? NONE).filter(({ fieldId }) => fieldId === field.id);
  return (
    <Screen
      title={t('fields.detail')}
      footer={<CheckInFooter field={field} lastVisit={visits[0]} />}
    >
      <ScreenBody>
        <RowCard>
          <Stack pad="lg">
            <Text role="heading" aria-level={2} variant="figure">
              {field.name}
            </Text>
          </Stack>
          <FactRow name={t('fields.prefecture')} value={format.prefecture(field.prefecture)} />
          <FactRow name={t('fields.address')} value={field.addressText} />
          <FactRow name={t('fields.kind')} value={field.kind && t(`fieldKinds.${field.kind}`)} />
          <FactRow name={t('fields.confirmed')} value={field.asOf && format.period(field.asOf)} />
          {field.website && (
            <Row
              role="link"
              icon="web"
              title={t('fields.website')}
              subtitle={field.website}
              onPress={() => openInBrowser(field.website)}
            />
          )}
        </RowCard>
        {checkIns && <OwnRecord visits={visits} />}
        <LastVisitNote visit={lastNotedVisit(visits, field.id)} />
        {hasPosition(field) && <MapSnippet field={field} />}
      </ScreenBody>
    </Screen>
  );
}

export function FieldScreen({ route }) {
  const { t } = useWording();
  return (
    <LoadedScreen
      query={useCatalogueRow('fields', route.params.fieldId)}
      title={t('fields.detail')}
      missing={{ title: t('errors.field-not-found') }}
    >
      {(field) => <FieldDetail field={field} />}
    </LoadedScreen>
  );
}

const styles = StyleSheet.create({ map: { height: 170 } });
