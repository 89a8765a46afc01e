import {useCallback, useMemo, useState} from 'react';
import {useHardwareBack} from '../../components/useHardwareBack';
import {usePlatform} from '../../platform/PlatformContext';

type ConcertHandler = (concert: {id: string}) => void;

export interface ConcertSelection {
  ids: ReadonlySet<string>;
  /** True while a concert is selected. */
  isActive: boolean;
  toggleConcert: ConcertHandler;
  selectIds: (ids: string[]) => void;
  clear: () => void;
}

interface SelectionProps {
  /** Undefined while nothing is selected. */
  isSelected?: boolean;
  onPress?: ConcertHandler;
  onLongPress: ConcertHandler;
}

/** The concerts that the user has selected in a list. Android's back button clears them. */
export function useConcertSelection(): ConcertSelection {
  const {haptics} = usePlatform();
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());
  const clear = useCallback(() => setIds(new Set()), []);
  const toggleConcert = useCallback<ConcertHandler>(
    ({id}) => {
      haptics.playSelection();
      setIds(currentIds => {
        const nextIds = new Set(currentIds);
        if (!nextIds.delete(id)) nextIds.add(id);
        return nextIds;
      });
    },
    [haptics],
  );
  useHardwareBack(ids.size > 0 ? clear : undefined);

  return useMemo(
    () => ({
      ids,
      isActive: ids.size > 0,
      toggleConcert,
      selectIds: nextIds => setIds(new Set(nextIds)),
      clear,
    }),
    [ids, toggleConcert, clear],
  );
}

/** Returns a row's props: a long press starts the selection, and a press then toggles. */
export function getSelectionProps(
  {ids, isActive, toggleConcert}: ConcertSelection,
  concert: {id: string},
): SelectionProps {
  if (!isActive) return {onLongPress: toggleConcert};
  return {
    isSelected: ids.has(concert.id),
    onPress: toggleConcert,
    onLongPress: toggleConcert,
  };
}
