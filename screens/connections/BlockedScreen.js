import { Screen } from '../../components/Screen.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { ConnectionList } from './ConnectionList.js';

export function BlockedScreen() {
  const { t } = useWording();
  const { connections } = useServices();
  const unblock = {
    compact: true,
    kind: 'link',
    label: t('connections.unblock'),
    write: (id) => connections.setBlocked(id, false),
  };
  return (
    <Screen title={t('connections.blocked')}>
      <ConnectionList
        groups={[{ list: 'blocked', actions: [unblock] }]}
        empty={{
          icon: 'account-cancel-outline',
          title: t('connections.noneBlocked'),
          hint: t('connections.noneBlockedHint'),
        }}
      />
    </Screen>
  );
}
