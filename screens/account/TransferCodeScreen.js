import { useMutation } from '@tanstack/react-query';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ErrorNotice, Notice } from '../../components/Notice.js';
import { Screen, ScreenBody } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { useConfirm } from '../../contexts/ConfirmContext.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useAccount } from '../../hooks/account.js';
import { useCopy } from '../../hooks/links.js';

export function TransferCodeScreen() {
  const { t } = useWording();
  const { account } = useServices();
  const confirm = useConfirm();
  const hasCode = useAccount().data?.hasTransferCode;
  const making = useMutation({ mutationFn: account.createTransferCode, gcTime: 0 });
  const code = making.data;
  const copy = useCopy();

  async function makeCode() {
    if (hasCode === false || (await confirm('newCode'))) making.mutate();
  }

  const footer = code ? (
    <Button icon="content-copy" label={t('transfer.copy')} onPress={() => copy(code)} />
  ) : (
    <>
      <ErrorNotice error={making.error} />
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
          {hasCode && !code && <Notice mood="plain" icon="check" message={t('transfer.exists')} />}
        </Card>
      </ScreenBody>
    </Screen>
  );
}
