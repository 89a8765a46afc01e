import {range, uniq} from 'es-toolkit';
import {ARTWORK_FAMILIES, ARTWORK_VARIANTS} from './families';
import {generateArtwork, getArtworkPalette} from './generateArtwork';
import {ARTWORK_PALETTES} from './palettes';

const getPaths = seed => generateArtwork(seed).map(shape => shape.path);

test('ignores the case of a name', () => {
  expect(generateArtwork({name: 'IDLES'})).toEqual(
    generateArtwork({name: 'Idles'}),
  );
});

test('spreads similar names over all twelve palettes', () => {
  const palettes = range(100).map(index =>
    getArtworkPalette({name: `Band ${index}`}),
  );

  expect(uniq(palettes)).toHaveLength(12);
});

test('spreads names over the 72 colourings of a record', () => {
  const colorings = range(1000).map(index =>
    generateArtwork({name: `Band ${index}`, family: 'record'})
      .map(shape => shape.color)
      .join(),
  );

  expect(uniq(colorings)).toHaveLength(72);
});

test.each(Object.entries(ARTWORK_FAMILIES))(
  'draws three different variants of %s',
  (_family, drawShapes) => {
    const posters = ARTWORK_VARIANTS.map(variant =>
      JSON.stringify(
        drawShapes({palette: ARTWORK_PALETTES.ice, x: 150, variant}),
      ),
    );

    expect(uniq(posters)).toHaveLength(3);
  },
);

test('gives twelve consecutive years of a festival twelve palettes', () => {
  const palettes = range(2010, 2022).map(year =>
    getArtworkPalette({name: 'Download', year}),
  );

  expect(uniq(palettes)).toHaveLength(12);
});

test('keeps the geometry of a festival from year to year', () => {
  expect(getPaths({name: 'Download', year: 2023})).toEqual(
    getPaths({name: 'Download', year: 2019}),
  );
});

test.each(Object.keys(ARTWORK_FAMILIES))(
  'draws %s with only the commands that the iOS widget reads',
  family => {
    expect(getPaths({name: 'Mogwai', family}).join('')).toMatch(
      /^[MLQCZ\d .-]+$/,
    );
  },
);
