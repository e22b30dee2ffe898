import { useNavigation } from '@react-navigation/native';
import { ActionMenu } from '../../components/Menu.js';
import { useConfirm } from '../../contexts/ConfirmContext.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useServices } from '../../contexts/ServicesContext.js';

export function RelationMenu({ profile: { id, displayName }, relation, changing, onClose }) {
  const { t } = useWording();
  const { connections } = useServices();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const askThen = (question, write) => async () =>
    (await confirm(question, { name: displayName })) && changing.mutate(write);

  const actions = [
    relation.comrade?.status === 'accepted' && {
      icon: 'account-minus-outline',
      title: t('connections.removeComrade'),
      onPress: askThen('removeComrade', () => connections.removeComrade(id)),
    },
    !relation.blocked && {
      icon: 'account-cancel-outline',
      title: t('connections.block'),
      onPress: askThen('block', () => connections.setBlocked(id, true)),
    },
    {
      icon: 'alert-octagon-outline',
      tone: 'bad',
      title: t('report.title'),
      onPress: () => navigation.navigate('Report', { profileId: id }),
    },
  ];
  return <ActionMenu title={displayName} actions={actions} onClose={onClose} />;
}
