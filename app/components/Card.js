import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { corner, space } from '../constants/theme';
import { themedStyles } from './contexts/ThemeContext';

export function Card({ style, ...rest }) {
  return <View style={[useStyles().card, style]} {...rest} />;
}

/** A card of Rows, with a line between each and the next. */
export function RowsCard({ style, children, ...rest }) {
  const styles = useStyles();
  return (
    <Card style={[styles.rows, style]} {...rest}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.line} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = themedStyles(({ colors, raised }) => ({
  card: { ...raised, gap: space.md, padding: space.lg, borderRadius: corner.lg },
  rows: { gap: 0, paddingVertical: space.xs },
  line: { height: 1, backgroundColor: colors.line },
}));
