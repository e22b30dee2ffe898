import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { Button } from '../../components/Button.js';
import { RowCard } from '../../components/Card.js';
import { Logo } from '../../components/Logo.js';
import { ErrorNotice } from '../../components/Notice.js';
import { Row } from '../../components/Row.js';
import { Screen, ScreenBody } from '../../components/Screen.js';
import { Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { useConfirm } from '../../contexts/ConfirmContext.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useServices } from '../../contexts/ServicesContext.js';

const BENEFIT_ICONS = {
  log: 'map-marker-check-outline',
  progress: 'chart-line',
  comrades: 'account-multiple-outline',
};

export function SignInScreen({ header }) {
  const { t } = useWording();
  const { session, account } = useServices();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const signingIn = useMutation({ mutationFn: (enter) => enter() });

  const startOver = signingIn.error?.code === 'account-moved' && {
    label: t('signIn.startOver'),
    onPress: async () => (await confirm('startOver')) && signingIn.mutate(account.startOver),
  };

  const footer = (
    <>
      <ErrorNotice error={signingIn.error} actions={[startOver]} />
      <Button
        label={t('signIn.title')}
        busy={signingIn.isPending}
        onPress={() => signingIn.mutate(session.signIn)}
      />
      <Button
        compact
        kind="link"
        label={t('signIn.haveCode')}
        onPress={() => navigation.navigate('EnterCode')}
      />
    </>
  );

  return (
    <Screen title={t('signIn.title')} footer={footer} {...header}>
      <ScreenBody>
        <Stack centred gap="sm" pad="md">
          <Logo size={72} />
          <Text variant="display">{t('common.appName')}</Text>
          <Text centred variant="small" tone="muted">
            {t('signIn.noPassword')}
          </Text>
        </Stack>
        <RowCard>
          {Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
            <Row key={benefit} icon={icon} title={t(`signIn.benefits.${benefit}`)} />
          ))}
        </RowCard>
        <Stack>
          <Text centred variant="caption" tone="muted">
            {t('signIn.agreement')}
          </Text>
          <Stack row wrap centred>
            {['terms', 'privacy'].map((page) => (
              <Button
                key={page}
                compact
                kind="link"
                label={t(`legal.${page}.title`)}
                onPress={() => navigation.navigate('Legal', { page })}
              />
            ))}
          </Stack>
        </Stack>
      </ScreenBody>
    </Screen>
  );
}
