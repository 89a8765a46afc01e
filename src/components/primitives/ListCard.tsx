import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {StyleSheet} from 'react-native';
import {Divider} from 'react-native-paper';
import type {Tone} from '../../theme/colors';
import {Card} from './Card';

/** A card with a divider between its children. */
export function ListCard({
  tone,
  children,
}: PropsWithChildren<{tone?: Tone}>): ReactElement {
  return (
    <Card tone={tone} style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingHorizontal: 12, paddingVertical: 2},
});
