import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../../shared/components/ui/ActionButton';

const INITIAL_ROW_COUNT = 6;
const ROWS_PER_EXPANSION = 20;

interface ExpandableRowsProps<Item> {
  items: readonly Item[];
  renderRow(item: Item): ReactElement;
}

export function ExpandableRows<Item>({items, renderRow}: ExpandableRowsProps<Item>): ReactElement {
  const {t} = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <>
      {items.slice(0, rowCount).map(renderRow)}
      {items.length > rowCount && (
        <ActionButton
          variant="secondary"
          icon="chevron-down"
          label={t('dashboard.showMore')}
          onPress={() => setRowCount(rowCount + ROWS_PER_EXPANSION)}
        />
      )}
    </>
  );
}
