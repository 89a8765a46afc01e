import {createRandomGenerator} from '@stublight/domain/createRandomGenerator';

export function createRandomSource(seed) {
  const getRandom = createRandomGenerator(`simulation ${seed}`);
  const pickInteger = count => Math.floor(getRandom() * count);
  return {pickInteger, pickItem: items => items[pickInteger(items.length)]};
}
