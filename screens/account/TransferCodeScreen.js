import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ErrorNotice, Notice } from '../../components/Notice.js';
import { Screen, ScreenBody } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { useConfirm } from '../../contexts/ConfirmContext.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useTransferCode } from '../../hooks/account.js';
import { useCopy } from '../../hooks/links.js';

export function TransferCodeScreen({ navigation }) {
  const { t } = useWording();
  const confirm = useConfirm();
  const { hasCode, needsSaving, making, confirmSaved } = useTransferCode();
  const code = making.data;
  const copy = useCopy();

  async function makeCode() {
    if (hasCode === false || (await confirm('newCode'))) making.mutate();
  }

  function finish() {
    confirmSaved();
    navigation.goBack();
  }

  const footer = code ? (
    <>
      <Button kind="secondary" label={t('transfer.confirmSaved')} onPress={finish} />
      <Button icon="content-copy" label={t('transfer.copy')} onPress={() => copy(code)} />
    </>
  ) : (
    <>
      <ErrorNotice error={making.error} detail={hasCode && t('transfer.mayBeVoid')} />
      <Button
        label={t(hasCode ? 'transfer.makeAnother' : 'transfer.make')}
        busy={making.isPending}
        onPress={makeCode}
      />
    </>
  );

  return (
    <Screen title={t('transfer.title')} footer={footer}>
      <ScreenBody>
        {code && (
          <Card>
            <Text centred selectable variant="figure">
              {code}
            </Text>
            <Notice icon="key-outline" message={t('transfer.shownOnce')} />
          </Card>
        )}
        <Card>
          <Text>{t('transfer.intro')}</Text>
          <Text variant="small" tone="muted">
            {t('transfer.rules')}
          </Text>
          {hasCode && !needsSaving && !code && (
            <Notice mood="plain" icon="check" message={t('transfer.exists')} />
          )}
        </Card>
      </ScreenBody>
    </Screen>
  );
}
