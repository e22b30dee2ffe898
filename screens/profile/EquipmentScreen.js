import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { CardList } from '../../components/CardList.js';
import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { EmptyState, Loaded } from '../../components/States.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useAction } from '../../hooks/feedback.js';
import { useOwnEquipment } from '../../hooks/profile.js';
import { NONE } from '../../hooks/queries.js';
import { useGunRecords } from '../../hooks/records.js';
import { EquipmentMenu } from './EquipmentMenu.js';
import { EquipmentRow, equipmentSections } from './EquipmentRow.js';

function EquipmentList({ equipment, onRefresh }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const records = useGunRecords();
  const [chosen, setChosen] = useState(null);
  const changing = useAction((write) => write(), { scope: { id: 'equipment' } });
  const sections = [
    ...equipmentSections(equipment, t),
    { title: t('equipment.retired'), rows: equipment.filter(({ retired }) => retired) },
  ];

  const renderRow = (entry) => (
    <EquipmentRow
      entry={entry}
      record={records.get(entry.id)}
      controls={
        <IconButton
          icon="dots-vertical"
          label={t('common.moreFor', { name: entry.name })}
          disabled={changing.isPending}
          onPress={() => setChosen(entry)}
        />
      }
      onPress={() => navigation.navigate('EditEquipment', { equipmentId: entry.id })}
    />
  );

  return (
    <>
      <CardList
        sections={sections}
        renderRow={renderRow}
        empty={
          <EmptyState icon="pistol" title={t('equipment.empty')} hint={t('equipment.emptyHint')} />
        }
        onRefresh={onRefresh}
      />
      {chosen && (
        <EquipmentMenu
          entry={chosen}
          neighbours={
            sections.find(({ rows }) => rows.some(({ id }) => id === chosen.id))?.rows ?? NONE
          }
          run={changing.mutate}
          onClose={() => setChosen(null)}
        />
      )}
    </>
  );
}

export function EquipmentScreen({ navigation }) {
  const { t } = useWording();
  const query = useOwnEquipment();
  return (
    <Screen
      title={t('equipment.title')}
      footer={
        <Button
          icon="plus"
          label={t('equipment.add')}
          onPress={() => navigation.navigate('EditEquipment')}
        />
      }
    >
      <Loaded query={query}>
        {(equipment) => <EquipmentList equipment={equipment} onRefresh={query.refetch} />}
      </Loaded>
    </Screen>
  );
}
