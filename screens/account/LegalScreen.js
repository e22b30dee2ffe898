import { Card, Section } from '../../components/Card.js';
import { Screen, ScreenBody } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { useWording } from '../../contexts/LanguageContext.js';

export const LEGAL_PAGE_ICONS = {
  terms: 'file-document-outline',
  privacy: 'shield-lock-outline',
  credits: 'database-outline',
};

export function LegalScreen({ route }) {
  const { t } = useWording();
  const page = Object.hasOwn(LEGAL_PAGE_ICONS, route.params.page) ? route.params.page : 'terms';
  return (
    <Screen title={t(`legal.${page}.title`)}>
      <ScreenBody>
        {t(`legal.${page}.sections`, { returnObjects: true }).map(({ heading, body }) => (
          <Section key={heading} title={heading}>
            <Card>
              <Text selectable>{body}</Text>
            </Card>
          </Section>
        ))}
      </ScreenBody>
    </Screen>
  );
}
