import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';

import { BORDER_WIDTH, radii } from '../theme/geometry';
import { useColors } from '../theme/themes';

/** The bordered surface of cards and of controls that sit on the background. */
export function useSurfaceStyle(): ViewStyle {
  const colors = useColors();
  return { backgroundColor: colors.card, borderColor: colors.border, borderWidth: BORDER_WIDTH };
}

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[styles.card, useSurfaceStyle(), style]} />;
}

/** A card whose children are rows with a divider between them. */
export function RowCard({ children }: PropsWithChildren): ReactElement {
  return (
    <Card>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider style={styles.divider} />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, overflow: 'hidden' },
  divider: { height: BORDER_WIDTH },
});
