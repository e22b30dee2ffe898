import { useWording } from '../contexts/LanguageContext.js';
import { useErrorText } from '../hooks/feedback.js';
import { RADIUS, themedStyles } from '../theme/index.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Spinner } from './Spinner.js';
import { Stack } from './Stack.js';
import { Text } from './Text.js';

/** Says why there is nothing here, and with `action` what to do next. */
export function EmptyState({ icon, title, hint, action }) {
  const styles = useStyles();
  return (
    <Stack centred gap="md" pad="xl" style={styles.state}>
      {icon && (
        <Stack centred style={styles.disc}>
          <Icon name={icon} size={32} tone="accentText" />
        </Stack>
      )}
      <Stack gap="xs">
        <Text centred variant="strong">
          {title}
        </Text>
        {Boolean(hint) && (
          <Text centred variant="small" tone="muted">
            {hint}
          </Text>
        )}
      </Stack>
      {action && <Button compact {...action} />}
    </Stack>
  );
}

export function LoadingState({ message }) {
  return (
    <Stack centred gap="md" pad="xl" style={useStyles().state}>
      <Spinner size="large" />
      {message && <Text tone="muted">{message}</Text>}
    </Stack>
  );
}

/** What stands in for a query that has no data: `missing` when it is null, the error, or `loading`. */
export function QueryState({ query, missing, loading = <LoadingState /> }) {
  const { t } = useWording();
  const errorText = useErrorText();
  if (query.error) {
    const retry = { label: t('common.retry'), busy: query.isFetching, onPress: query.refetch };
    return <EmptyState icon="cloud-alert-outline" title={errorText(query.error)} action={retry} />;
  }
  return query.data === null && !query.isFetching ? (
    <EmptyState icon="help" {...missing} />
  ) : (
    loading
  );
}

/** Calls `children` with the query's data. Cached data shows even while its refresh is failing. */
export function Loaded({ query, children, ...states }) {
  return query.data ? children(query.data) : <QueryState query={query} {...states} />;
}

const useStyles = themedStyles((colors) => ({
  state: { flexGrow: 1 },
  disc: { width: 64, height: 64, borderRadius: RADIUS.round, backgroundColor: colors.accentSoft },
}));
