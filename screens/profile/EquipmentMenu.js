import { useNavigation } from '@react-navigation/native';
import { ActionMenu } from '../../components/Menu.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useCatalogueById } from '../../hooks/catalogue.js';
import { showToast } from '../../hooks/feedback.js';

/** What can be done with one entry. `neighbours` are the entries of its section, in order. */
export function EquipmentMenu({ entry, neighbours, run, onClose }) {
  const { t } = useWording();
  const { equipment } = useServices();
  const navigation = useNavigation();
  const isListed = useCatalogueById('guns').has(entry.gunId);
  const place = neighbours.findIndex(({ id }) => id === entry.id);
  const [above, below] = [neighbours[place - 1], neighbours[place + 1]];

  async function remove() {
    const outcome = await equipment.remove(entry);
    showToast(t(`equipment.outcome.${outcome}`, { name: entry.name }), {
      label: t('common.undo'),
      onPress: () => run(() => equipment.save(entry)),
    });
  }

  const change = (icon, title, write) => ({ icon, title, onPress: () => run(write) });
  const whileInUse = [
    entry.category === 'gun' &&
      !entry.main &&
      change('star-outline', t('equipment.makeMain'), () =>
        equipment.save({ ...entry, main: true }),
      ),
    above && change('arrow-up', t('equipment.moveUp'), () => equipment.swap(entry.id, above.id)),
    below &&
      change('arrow-down', t('equipment.moveDown'), () => equipment.swap(entry.id, below.id)),
    { ...change('delete-outline', t('common.remove'), remove), tone: 'bad' },
  ];
  const whileRetired = [
    change('restore', t('equipment.restore'), () => equipment.save({ ...entry, retired: false })),
  ];
  const actions = [
    isListed && {
      icon: 'book-open-outline',
      title: t('equipment.inCatalogue'),
      onPress: () => navigation.navigate('Gun', { gunId: entry.gunId }),
    },
    ...(entry.retired ? whileRetired : whileInUse),
  ];
  return <ActionMenu title={entry.name} actions={actions} onClose={onClose} />;
}
