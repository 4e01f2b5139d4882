import countBy from 'lodash/countBy';
import times from 'lodash/times';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { getTablesResource } from '../../../api/tables';
import { ChipGroup, Screen, Skeleton } from '../../../components';
import { useFormat, useResource, useShop, useShopStatus } from '../../../hooks';
import { Hero } from '../Hero';
import { ResourceList } from '../ResourceBody';
import { ShopHeader } from '../ShopHeader';
import { groupTables } from './groupTables';
import { TableTile } from './TableTile';
import useStyles from './styles';

const STATE_FILTERS = ['all', 'occupied', 'awaiting_payment', 'free'];
const MIN_COLUMN_WIDTH = 112;
const GRID_MARGINS = 24;

function DashboardHeader({ shopId }) {
  const name = useShop(shopId, (shop) => shop.name);
  const { description } = useShopStatus(shopId);
  return <ShopHeader isHorizontal shopId={shopId} title={name} subtitle={description} />;
}

/** It subscribes to the whole summary, so that the grid does not have to. */
function ShopFigures({ shopId }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormat();
  const shop = useShop(shopId);
  const { revenueLabel } = useShopStatus(shopId);
  return (
    <Hero
      testID="shop-revenue"
      label={revenueLabel}
      value={formatMoney(shop.revenue)}
      stats={[
        { label: t('common.tablesInUse'), value: `${shop.occupiedTableCount}/${shop.tableCount}` },
        { label: t('common.invoices'), value: formatNumber(shop.invoiceCount) },
        { label: t('common.unpaidAtTables'), value: formatMoney(shop.unpaidAmount) },
      ]}
    />
  );
}

function StateFilter({ tables, value, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const counts = { ...countBy(tables, 'state'), all: tables.length };
  const options = STATE_FILTERS.map((state) => ({
    value: state,
    label: `${t(`tables.states.${state}`)} ${counts[state] ?? 0}`,
  }));
  return (
    <ChipGroup
      label={t('tables.filterLabel')}
      options={options}
      value={value}
      onChange={onChange}
      style={styles.filter}
    />
  );
}

function GridRow({ columnCount, renderCell }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {times(columnCount, (index) => (
        <View key={index} style={styles.cell}>
          {renderCell(index)}
        </View>
      ))}
    </View>
  );
}

/** The Shop dashboard: the shop's figures above its tables. */
export function Tables({ route }) {
  const { shopId } = route.params;
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const [state, setState] = useState('all');
  const resource = useResource(getTablesResource(shopId));
  const tables = resource.data?.items;
  const hasTables = tables?.length > 0;
  const columnWidth = MIN_COLUMN_WIDTH * Math.max(fontScale, 1);
  const columnCount = Math.max(Math.floor((width - GRID_MARGINS) / columnWidth), 1);

  const sections = useMemo(
    () =>
      groupTables(tables, { state, columnCount }).map(({ area, rows, ...counts }) => ({
        title: area || t('tables.noArea'),
        detail: t('tables.inUse', counts),
        rows,
      })),
    [columnCount, state, t, tables],
  );
  const renderRow = useCallback(
    (row) => (
      <GridRow
        columnCount={columnCount}
        renderCell={(index) =>
          row.tables[index] && <TableTile shopId={shopId} table={row.tables[index]} />
        }
      />
    ),
    [columnCount, shopId],
  );

  const noMatches = {
    title: t(`tables.noMatches.${state}`),
    action: { label: t('tables.showAll'), onPress: () => setState('all') },
  };
  const noTables = { title: t('tables.empty.title'), message: t('tables.empty.message') };
  return (
    <Screen>
      <DashboardHeader shopId={shopId} />
      <ResourceList
        resource={resource}
        sections={sections}
        renderRow={renderRow}
        hasCards={false}
        hero={<ShopFigures shopId={shopId} />}
        header={hasTables && <StateFilter tables={tables} value={state} onChange={setState} />}
        skeleton={times(4, (index) => (
          <GridRow
            key={index}
            columnCount={columnCount}
            renderCell={() => <Skeleton height={88} radius={14} />}
          />
        ))}
        empty={{ icon: 'grid-outline', ...(hasTables ? noMatches : noTables) }}
      />
    </Screen>
  );
}
