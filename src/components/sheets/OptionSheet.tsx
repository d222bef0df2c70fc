import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';

import { Icon } from '../Icon';
import { ListRow } from '../list/ListRow';
import type { Option } from '../option';
import { Sheet, type SheetProps } from './Sheet';

interface OptionRowsProps<Value> {
  options: readonly Option<Value>[];
  /** The current choice. Without this prop the rows are a menu of buttons. */
  value?: Value;
  onSelect: (value: Value) => void;
}

export function createOptionRows<Value>({ options, onSelect, ...props }: OptionRowsProps<Value>) {
  const isChoice = 'value' in props;
  return options.map((option) => {
    const isSelected = isChoice && option.value === props.value;
    return (
      <ListRow
        key={String(option.value)}
        title={option.label}
        subtitle={option.description}
        icon={option.icon}
        leading={option.leading}
        chevron={false}
        trailing={
          isSelected && <Icon icon={TickCircle} size={24} variant="Bold" color="accentText" />
        }
        accessibility={isChoice ? { role: 'radio', 'aria-checked': isSelected } : undefined}
        onPress={() => onSelect(option.value)}
      />
    );
  });
}

/** The rows of a single choice, for a `RowGroup`. */
export function OptionRows<Value>(props: OptionRowsProps<Value>) {
  return createOptionRows(props);
}

/** Closes when an option is pressed. `children` appear below the options. */
export function OptionSheet<Value>(props: OptionRowsProps<Value> & SheetProps) {
  const rows = createOptionRows({
    ...props,
    onSelect(value: Value) {
      props.onClose();
      props.onSelect(value);
    },
  });
  return <Sheet {...props} rows={rows} />;
}
