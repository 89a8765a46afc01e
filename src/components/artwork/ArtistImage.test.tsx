import {fireEvent, render, screen} from '@testing-library/react-native';
import {Image} from 'react-native';
import Svg from 'react-native-svg';
import {ArtistImage} from './ArtistImage';

const ARTIST = {name: 'Mogwai', imageUrl: 'https://example.com/mogwai.jpg'};

function renderLoadedImage() {
  render(<ArtistImage artist={ARTIST} />);
  fireEvent(screen.UNSAFE_getByType(Image), 'load');
}

test('unmounts the artwork once the image has loaded', () => {
  renderLoadedImage();

  expect(screen.UNSAFE_queryByType(Svg)).toBeNull();
});

test('shows artwork again when a recycled row has no image', () => {
  renderLoadedImage();

  screen.rerender(<ArtistImage artist={{name: 'Low'}} />);

  expect(screen.UNSAFE_queryByType(Svg)).not.toBeNull();
});
