import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getInventoryResource } from '../../../api/inventory';
import { Screen, SearchField, SwitchRow } from '../../../components';
import { useResource, useShowNotice } from '../../../hooks';
import { ResourceList } from '../ResourceBody';
import { ShopHeader } from '../ShopHeader';
import { indexStock, searchStock } from './stock';
import { StockRow } from './StockRow';
import useStyles from './styles';

const NO_ITEMS = [];

const renderRow = (item) => <StockRow item={item} />;

/** Shows a notice when the item of a tapped push no longer exists. */
function useMissingItemNotice({ data, isCurrent }, itemId, navigation) {
  const { t } = useTranslation();
  const showNotice = useShowNotice();
  const isMissing = Boolean(itemId) && isCurrent && !data.items.some(({ id }) => id === itemId);
  useEffect(() => {
    if (!isMissing) return;
    showNotice(t('inventory.targetMissing'));
    navigation.setParams({ itemId: undefined });
  }, [isMissing, navigation, showNotice, t]);
}

/** Params: `shopId`, the initial `isLowOnly`, and `itemId`, the item of a tapped push. */
export function Inventory({ route, navigation }) {
  const { shopId, itemId } = route.params;
  const styles = useStyles();
  const { t } = useTranslation();
  const [isLowOnly, setIsLowOnly] = useState(Boolean(route.params.isLowOnly));
  const [typedText, setTypedText] = useState('');
  const searchText = useDeferredValue(typedText);
  const resource = useResource(getInventoryResource(shopId));
  useMissingItemNotice(resource, itemId, navigation);

  const items = resource.data?.items ?? NO_ITEMS;
  const index = useMemo(() => indexStock(items), [items]);
  const lowCount = useMemo(() => items.filter(({ isLow }) => isLow).length, [items]);
  const sections = useMemo(
    () => [{ rows: searchStock(index, { searchText, isLowOnly }) }],
    [index, isLowOnly, searchText],
  );

  function getEmptyState() {
    if (items.length === 0) {
      const texts = { title: t('inventory.empty.title'), message: t('inventory.empty.message') };
      return { icon: 'cube-outline', ...texts };
    }
    const action = { label: t('inventory.showAll'), onPress: clearFilters };
    return searchText.trim()
      ? { icon: 'search-outline', title: t('inventory.noMatches'), action }
      : { icon: 'checkmark-done-outline', tone: 'success', title: t('inventory.noneLow'), action };
  }

  function clearFilters() {
    setTypedText('');
    setIsLowOnly(false);
  }

  return (
    <Screen>
      <ShopHeader shopId={shopId} title={t('inventory.title')} />
      {items.length > 0 && (
        <>
          <SearchField
            placeholder={t('inventory.search', { count: items.length })}
            value={typedText}
            onChangeText={setTypedText}
            style={styles.search}
          />
          <SwitchRow
            title={t('inventory.lowOnly', { lowCount })}
            isOn={isLowOnly}
            onChange={setIsLowOnly}
            style={styles.toggle}
          />
        </>
      )}
      <ResourceList
        resource={resource}
        sections={sections}
        renderRow={renderRow}
        filterKey={`${isLowOnly}:${searchText}`}
        targetRowId={itemId}
        empty={getEmptyState()}
      />
    </Screen>
  );
}
