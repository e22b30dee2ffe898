import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '../theme/index.js';
import { Stack } from './Stack.js';
import { Text } from './Text.js';

/** A white panel for free content. It takes Stack's props. */
export function Card({ style, ...props }) {
  return <Stack pad="lg" gap="md" style={[useStyles().card, style]} {...props} />;
}

/** A white panel of rows, with a line between each two. */
export function RowCard({ children, ...props }) {
  const styles = useStyles();
  return (
    <View style={styles.card} {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.line} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** A heading over the cards that it names. */
export function Section({ title, children }) {
  const styles = useStyles();
  return (
    <View>
      <Text role="heading" aria-level={2} variant="label" tone="muted" style={styles.heading}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { borderRadius: RADIUS.md, backgroundColor: colors.card, overflow: 'hidden' },
  line: { height: 1, backgroundColor: colors.line },
  heading: { paddingHorizontal: SPACE.xs, paddingVertical: SPACE.xs + 2 },
}));
