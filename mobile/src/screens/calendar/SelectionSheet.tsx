import type { ReactElement } from 'react';
import type { Property, Stay } from '../../api/generated';
import { SheetContent } from '../../components/SheetContent';
import { SheetPanel } from '../../components/SheetPanel';
import { useStaysAroundYear } from '../../hooks/stays';
import { useBackButton } from '../../hooks/useBackButton';
import { getYear } from '../../lib/dates';
import { getSelectedRange, type Selection } from '../../lib/selection';
import { DaySummary } from './DaySummary';
import { SelectionActions } from './SelectionActions';
import { SelectionSummary } from './SelectionSummary';

interface SelectionSheetProps {
  property: Property;
  selection: Selection;
  onStayPress: (stay: Stay) => void;
  onClose: () => void;
  onHeightChange: (height: number) => void;
}

/** Not modal: the grid behind it stays tappable and swipeable. */
export function SelectionSheet({
  property,
  selection,
  onHeightChange,
  ...handlers
}: SelectionSheetProps): ReactElement {
  const stays = useStaysAroundYear(property.id, getYear(selection.startDate));
  const range = getSelectedRange(selection);
  useBackButton(handlers.onClose);

  return (
    <SheetPanel onClose={handlers.onClose}>
      <SheetContent onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}>
        {property.permissions.includes('editStays') ? (
          <>
            <SelectionSummary selection={selection} stays={stays} {...handlers} />
            <SelectionActions
              key={`${range.startDate}/${range.endDate}`}
              property={property}
              range={range}
              {...handlers}
            />
          </>
        ) : (
          <DaySummary date={selection.startDate} stays={stays} {...handlers} />
        )}
      </SheetContent>
    </SheetPanel>
  );
}
