import { Icon } from '../../atoms/Icon';
import { ListRow } from '../ListRow';

/** A `ListRow` that is one option of a single choice. */
export function RadioRow({ isSelected, ...rowProps }) {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'radio-button-on' : 'radio-button-off'}
          size={24}
          color={isSelected ? 'primary' : 'chartGrey'}
        />
      }
    />
  );
}
