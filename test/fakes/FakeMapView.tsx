import {useImperativeHandle} from 'react';
import {Pressable, View} from 'react-native';

/** Renders each pin as a button that is named by its label. */
export function FakeMapView({ref, pinOverlay, onPress}) {
  useImperativeHandle(ref, () => ({moveCamera: jest.fn()}));
  return (
    <View>
      {pinOverlay?.source.data.features.map(({properties}) => (
        <Pressable
          key={properties.pinIndex}
          role="button"
          aria-label={`${properties.label} pin`}
          onPress={() => onPress([properties.pinIndex])}
        />
      ))}
    </View>
  );
}
