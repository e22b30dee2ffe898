import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.js';
import { Card, RowCard } from '../../components/Card.js';
import { GunDrawing } from '../../components/GunDrawing.js';
import { LoadedScreen } from '../../components/LoadedScreen.js';
import { RemoteImage } from '../../components/RemoteImage.js';
import { FactRow } from '../../components/Row.js';
import { Screen, ScreenBody } from '../../components/Screen.js';
import { Tag } from '../../components/Tag.js';
import { Text } from '../../components/Text.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useSignInFirst } from '../../hooks/account.js';
import { useCatalogueById, useCatalogueRow } from '../../hooks/catalogue.js';
import { useOwnEquipment } from '../../hooks/profile.js';
import { NONE } from '../../hooks/queries.js';
import { activeGuns } from '../../utils/equipment.js';

function GunDetail({ gun }) {
  const { t, format } = useWording();
  const navigation = useNavigation();
  const signInFirst = useSignInFirst();
  const maker = useCatalogueById('makers').get(gun.makerId);
  const isOwned = activeGuns(useOwnEquipment().data ?? NONE).some(({ gunId }) => gunId === gun.id);
  const footer = (
    <Button
      icon="plus"
      label={t('guns.addToEquipment')}
      onPress={signInFirst(() => navigation.navigate('EditEquipment', { gunId: gun.id }))}
    />
  );
  return (
    <Screen title={t('guns.detail')} footer={footer}>
      <ScreenBody>
        <Card centred pad="xl">
          <RemoteImage
            url={gun.imageUrl}
            label={format.gun(gun)}
            contentFit="contain"
            style={styles.picture}
            fallback={<GunDrawing type={gun.type} width={240} />}
          />
          <Text centred role="heading" aria-level={2} variant="title">
            {format.gun(gun)}
          </Text>
          {isOwned && <Tag icon="check" label={t('guns.owned')} />}
        </Card>
        <RowCard>
          <FactRow name={t('guns.maker')} value={format.maker(maker)} />
          <FactRow name={t('guns.model')} value={gun.model} />
          <FactRow name={t('guns.type')} value={t(`gunTypes.${gun.type}`)} />
          <FactRow name={t('guns.power')} value={t(`gunPowers.${gun.power}`)} />
          <FactRow
            name={t('guns.length')}
            value={gun.lengthMm && t('units.millimetres', { value: gun.lengthMm })}
          />
          <FactRow
            name={t('guns.weight')}
            value={gun.weightG && t('units.grams', { value: gun.weightG })}
          />
        </RowCard>
      </ScreenBody>
    </Screen>
  );
}

export function GunScreen({ route }) {
  const { t } = useWording();
  return (
    <LoadedScreen
      query={useCatalogueRow('guns', route.params.gunId)}
      title={t('guns.detail')}
      missing={{ title: t('guns.missing') }}
    >
      {(gun) => <GunDetail gun={gun} />}
    </LoadedScreen>
  );
}

const styles = StyleSheet.create({ picture: { width: '100%', height: 160 } });
