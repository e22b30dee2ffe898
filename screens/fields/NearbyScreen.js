import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button.js';
import { RowCard, Section } from '../../components/Card.js';
import { Notice } from '../../components/Notice.js';
import { Screen, ScreenBody } from '../../components/Screen.js';
import { Spinner } from '../../components/Spinner.js';
import { Loaded, LoadingState } from '../../components/States.js';
import { Text } from '../../components/Text.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useCatalogue } from '../../hooks/catalogue.js';
import { useCheckIn, usePosition } from '../../hooks/checkIn.js';
import { fieldsNear } from '../../utils/fields.js';
import { CheckInProblem } from './CheckInProblem.js';
import { FieldRow } from './FieldRow.js';

function NearbyFields({ fields, position, checkingIn }) {
  const { t, format } = useWording();
  const navigation = useNavigation();
  const { inReach, nearby } = fieldsNear(fields, position);
  return (
    <ScreenBody>
      {!inReach && <Notice icon="map-marker-distance" message={t('checkIn.noneInReach')} />}
      <Section title={t(inReach ? 'checkIn.inReach' : 'checkIn.closest')}>
        <RowCard>
          {nearby.map(({ field, distanceM }) => (
            <FieldRow
              key={field.id}
              field={field}
              disabled={checkingIn.isPending}
              end={
                checkingIn.isPending && checkingIn.variables === field.id ? (
                  <Spinner />
                ) : (
                  <Text variant="label">{format.distance(distanceM)}</Text>
                )
              }
              {...(inReach && { onPress: () => checkingIn.mutate(field.id) })}
            />
          ))}
        </RowCard>
      </Section>
      <Button
        kind="link"
        label={t('checkIn.notListed')}
        onPress={() => navigation.navigate('Inquiry')}
      />
    </ScreenBody>
  );
}

export function NearbyScreen({ navigation }) {
  const { t } = useWording();
  const fields = useCatalogue('fields');
  const position = usePosition();
  const checkingIn = useCheckIn((checkInId) => navigation.replace('MatchLog', { checkInId }));

  function locateAgain() {
    checkingIn.reset();
    position.refetch();
  }

  const footer = (
    <>
      <CheckInProblem error={checkingIn.error} fieldId={checkingIn.variables} />
      <Button
        kind="secondary"
        icon="crosshairs-gps"
        label={t('checkIn.locateAgain')}
        busy={position.isFetching}
        onPress={locateAgain}
      />
    </>
  );

  return (
    <Screen title={t('checkIn.nearby')} footer={footer}>
      {position.isPending && <LoadingState message={t('checkIn.locating')} />}
      {position.isError && (
        <ScreenBody>
          <CheckInProblem error={position.error} />
        </ScreenBody>
      )}
      {position.isSuccess && (
        <Loaded query={fields}>
          {(rows) => (
            <NearbyFields fields={rows} position={position.data} checkingIn={checkingIn} />
          )}
        </Loaded>
      )}
    </Screen>
  );
}
