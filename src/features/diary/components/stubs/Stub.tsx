import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createRandomGenerator} from '@stublight/domain/createRandomGenerator';
import {createThemedStyles} from '../../../../theme/createThemedStyles';
import type {ConcertSelection} from '../../../bulkEdit/useConcertSelection';
import type {StubKind} from '../../layOutStubs';
import type {DiaryEntry} from '../../queries/selectDiaryEntries';
import {EntryButton} from '../EntryButton';
import {BoxOfficeStub} from './BoxOfficeStub';
import {PassStub} from './PassStub';
import {PosterStub} from './PosterStub';
import {RollStub} from './RollStub';
import {ScannedStub} from './ScannedStub';

const MAX_TILT_DEGREES = 2;
const STUB_COMPONENTS = {
  poster: PosterStub,
  boxOffice: BoxOfficeStub,
  roll: RollStub,
  pass: PassStub,
  scan: ScannedStub,
};

interface StubProps {
  kind: StubKind;
  entry: DiaryEntry;
  selection: ConcertSelection;
}

export function Stub({kind, entry, selection}: StubProps): ReactElement {
  const styles = useStyles();
  const {localDate, headliner} = entry.concerts[0];
  const tilt =
    (2 * createRandomGenerator(localDate + headliner.name)() - 1) *
    MAX_TILT_DEGREES;
  const Content = STUB_COMPONENTS[kind];
  return (
    <EntryButton
      concerts={entry.concerts}
      selection={selection}
      style={[
        styles.stub,
        kind !== 'roll' && styles.raised,
        {transform: [{rotate: `${tilt.toFixed(1)}deg`}]},
      ]}>
      <View style={styles.paper}>
        <Content {...entry} />
      </View>
    </EntryButton>
  );
}

const useStyles = createThemedStyles(colors => ({
  stub: {flex: 1, borderRadius: 11},
  // Pale paper needs an edge on the light theme.
  raised: {boxShadow: `0 2px 6px -3px ${colors.backdrop}`},
  paper: {flex: 1, overflow: 'hidden', borderRadius: 11},
}));
