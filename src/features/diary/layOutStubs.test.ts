import {layOutStubs} from './layOutStubs';

test('puts each stub in the shortest column', () => {
  const {frames} = layOutStubs(['pass', 'roll', 'roll', 'roll'], {
    columnCount: 2,
    hasLevelEnd: false,
  });

  expect(frames.map(({columnIndex, top}) => [columnIndex, top])).toEqual([
    [0, 0],
    [1, 0],
    [1, 118],
    [0, 210],
  ]);
});

test('stretches the shorter column for a level end', () => {
  const {frames} = layOutStubs(['pass', 'poster'], {
    columnCount: 2,
    hasLevelEnd: true,
  });

  expect(frames.map(frame => frame.height)).toEqual([196, 196]);
});
