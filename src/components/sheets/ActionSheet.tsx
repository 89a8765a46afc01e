import type {ReactElement} from 'react';
import {ListCard} from '../primitives/ListCard';
import {ListRow, type ListRowProps} from '../primitives/ListRow';
import {Sheet, type SheetState} from './Sheet';
import {useDeferredSheetAction} from './useDeferredSheetAction';

export interface SheetAction extends Pick<
  ListRowProps,
  'icon' | 'title' | 'subtitle' | 'tone'
> {
  onPress: () => void;
}

interface ActionSheetProps extends SheetState {
  title: string;
  subtitle?: string;
  actions: SheetAction[];
}

export function ActionSheet({
  actions,
  ...sheetProps
}: ActionSheetProps): ReactElement {
  const {closeThenRun, onHidden} = useDeferredSheetAction(sheetProps.onClose);
  return (
    <Sheet {...sheetProps} onHidden={onHidden}>
      <ListCard>
        {actions.map(action => (
          <ListRow
            key={action.title}
            {...action}
            trailing={null}
            onPress={() => closeThenRun(action.onPress)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
