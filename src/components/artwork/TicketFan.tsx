import {memo, useDeferredValue, type ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {BlankStub} from './BlankStub';

// In painting order. `side` is -1 on the left and 1 on the right.
const STUBS = [
  {family: 'waves', paletteName: 'lagoon', side: -1},
  {family: 'eye', paletteName: 'tomato', side: 1},
  {family: 'sunset', paletteName: 'cobalt', side: 0},
] as const;

/** The illustration of three overlapping ticket stubs. Like an image, it fills its space after the first render. */
export const TicketFan = memo(function TicketFan({
  stubWidth = 126,
}: {
  stubWidth?: number;
}): ReactElement {
  const styles = useStyles();
  const isDrawn = useDeferredValue(true, false);
  return (
    <View aria-hidden style={[styles.container, {height: stubWidth * 1.62}]}>
      {isDrawn &&
        STUBS.map(({side, ...stub}) => (
          <BlankStub
            key={side}
            {...stub}
            width={stubWidth}
            style={[
              styles.stub,
              {
                transform: [
                  {translateX: side * stubWidth * 0.59},
                  {translateY: stubWidth * (side === 0 ? -0.08 : 0.11)},
                  {rotate: `${side * 13}deg`},
                ],
              },
            ]}
          />
        ))}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  container: {alignItems: 'center', justifyContent: 'center'},
  stub: {position: 'absolute', boxShadow: `0 8px 24px -6px ${colors.backdrop}`},
}));
