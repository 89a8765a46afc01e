import {renderAsync, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {CardList} from './CardList';

function VenueList({names}) {
  return <CardList data={names} renderItem={({item}) => <Text>{item}</Text>} />;
}

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

test("ignores a card's layout event that arrives after its removal", async () => {
  await renderAsync(<VenueList names={['Paradiso', 'Melkweg']} />);
  const handleLayout = findLayoutHandler(await screen.findByText('Melkweg'));

  await screen.rerenderAsync(<VenueList names={['Paradiso']} />);

  expect(() =>
    handleLayout({nativeEvent: {layout: {width: 390, height: 80}}}),
  ).not.toThrow();
});
