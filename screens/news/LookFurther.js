import { Button } from '../../components/Button.js';
import { ErrorNotice } from '../../components/Notice.js';
import { Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { useWording } from '../../contexts/LanguageContext.js';

/** Ends a list with how far back the phone's articles go, and the way to bring older ones. */
export function LookFurther({ feed, loadingOlder }) {
  const { t, format } = useWording();
  const { articles, hasOlder } = feed;
  if (articles.length === 0) return null;
  return (
    <Stack gap="sm" pad="sm">
      <Text centred variant="caption" tone="muted">
        {t(hasOlder ? 'news.lookedBackTo' : 'news.lookedAtAll', {
          total: articles.length,
          day: format.date(articles.at(-1).publishedAt, 'fullDay'),
        })}
      </Text>
      <ErrorNotice error={loadingOlder.error} />
      {hasOlder && (
        <Button
          compact
          kind="link"
          label={t('news.lookFurther')}
          busy={loadingOlder.isPending}
          onPress={loadingOlder.mutate}
        />
      )}
    </Stack>
  );
}
