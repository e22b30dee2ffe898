import { useState } from 'react';
import { RowCard } from '../../components/Card.js';
import { OptionMenu } from '../../components/Menu.js';
import { Row } from '../../components/Row.js';
import { Screen, ScreenBody } from '../../components/Screen.js';
import { Spinner } from '../../components/Spinner.js';
import { Text } from '../../components/Text.js';
import { useConfirm } from '../../contexts/ConfirmContext.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useViewer } from '../../contexts/ViewerContext.js';
import { showToast, useAction } from '../../hooks/feedback.js';
import { useOpenInBrowser } from '../../hooks/links.js';
import { usePhonePreference } from '../../hooks/preferences.js';
import { LANGUAGE_NAMES } from '../../locales/index.js';
import { LEGAL_PAGE_ICONS } from './LegalScreen.js';

function LanguageRow() {
  const { t } = useWording();
  const [language, setLanguage] = usePhonePreference('language');
  const [isOpen, setOpen] = useState(false);
  const title = t('settings.language');
  const options = [
    { label: t('settings.phoneLanguage') },
    ...Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label })),
  ];
  return (
    <>
      <Row
        icon="translate"
        title={title}
        subtitle={LANGUAGE_NAMES[language] ?? options[0].label}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <OptionMenu
          title={title}
          options={options}
          value={language}
          onChange={setLanguage}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

function LeavingRows() {
  const { t } = useWording();
  const { session, account } = useServices();
  const confirm = useConfirm();
  const deleting = useAction(account.delete, { onSuccess: () => showToast(t('settings.deleted')) });
  return (
    <RowCard>
      <Row
        icon="logout"
        title={t('settings.signOut')}
        chevron={false}
        disabled={deleting.isPending}
        onPress={session.signOut}
      />
      <Row
        icon="delete-outline"
        tone="bad"
        title={t('settings.deleteAccount')}
        chevron={false}
        subtitle={deleting.isPending && t('settings.deleting')}
        end={deleting.isPending && <Spinner />}
        disabled={deleting.isPending}
        onPress={async () => (await confirm('deleteAccount')) && deleting.mutate()}
      />
    </RowCard>
  );
}

export function SettingsScreen({ navigation }) {
  const { t } = useWording();
  const { appVersion, supportUrl } = useServices();
  const { uid } = useViewer();
  const openInBrowser = useOpenInBrowser();
  return (
    <Screen title={t('settings.title')}>
      <ScreenBody>
        <RowCard>
          <LanguageRow />
          {uid && (
            <Row
              icon="account-cancel-outline"
              title={t('connections.blocked')}
              onPress={() => navigation.navigate('Blocked')}
            />
          )}
          {uid && (
            <Row
              icon="key-outline"
              title={t('transfer.title')}
              onPress={() => navigation.navigate('TransferCode')}
            />
          )}
        </RowCard>
        <RowCard>
          {Object.entries(LEGAL_PAGE_ICONS).map(([page, icon]) => (
            <Row
              key={page}
              icon={icon}
              title={t(`legal.${page}.title`)}
              onPress={() => navigation.navigate('Legal', { page })}
            />
          ))}
          {supportUrl && (
            <Row
              role="link"
              icon="lifebuoy"
              title={t('settings.support')}
              onPress={() => openInBrowser(supportUrl)}
            />
          )}
        </RowCard>
        {uid && <LeavingRows />}
        <Text centred variant="caption" tone="muted">
          {t('settings.version', { version: appVersion })}
        </Text>
      </ScreenBody>
    </Screen>
  );
}
