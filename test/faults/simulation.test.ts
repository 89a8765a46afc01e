import {range} from 'es-toolkit';
import {setUpTestApi} from '../server/testApi';
import {runSimulation} from './simulation/runSimulation';

// `npm run test:simulation` selects the full mode.
const SEED_COUNT = import.meta.env.MODE === 'full' ? 1_000 : 8;

const replicas = [setUpTestApi(), setUpTestApi()];

test.concurrent.each(range(SEED_COUNT))(
  'three devices on two replicas keep every invariant with seed %i',
  async seed => {
    expect(await runSimulation(replicas, seed)).toEqual({
      divergedDeviceCount: 0,
      lostEdits: [],
      lostNotesLines: [],
      revivedNotes: [],
      wrongCompanions: [],
      doubledSongs: [],
      incompleteConcerts: [],
      rejections: [],
    });
  },
);
