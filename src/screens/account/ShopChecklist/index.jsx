import xor from 'lodash/xor';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Avatar, Card, FieldError, Icon, ListRow, SearchField, Text } from '../../../components';
import { normalizeSearchText } from '../../../utils/text';
import useStyles from './styles';

// A longer list is searchable and scrolls by itself, so that the submit button stays in reach.
const MAX_PLAIN_SHOP_COUNT = 6;

function CheckRow({ isChecked, ...rowProps }) {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-label={rowProps.title}
      aria-checked={isChecked}
      trailing={
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          size={24}
          color={isChecked ? 'primary' : 'chartGrey'}
        />
      }
    />
  );
}

/** The `shopIds` field of a `useApiForm` form. */
export function ShopChecklist({ form, shops }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const {
    field: { value: shopIds, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'shopIds' });
  const [searchText, setSearchText] = useState('');
  const query = normalizeSearchText(searchText);
  const matchingShops = shops.filter(({ name }) => normalizeSearchText(name).includes(query));
  const isLong = shops.length > MAX_PLAIN_SHOP_COUNT;
  const hasSelectAll = shops.length > 1 && query === '';
  const areAllChecked = shops.every(({ id }) => shopIds.includes(id));

  return (
    <View style={styles.field}>
      <Text role="heading" variant="label">
        {t('team.shopsLabel')}
      </Text>
      {isLong && (
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('chain.search')}
        />
      )}
      <Card isList>
        <ScrollView
          nestedScrollEnabled
          scrollEnabled={isLong}
          keyboardShouldPersistTaps="handled"
          style={isLong && styles.longList}
        >
          {hasSelectAll && (
            <CheckRow
              icon="albums-outline"
              tone="neutral"
              title={t('team.everyShop')}
              isChecked={areAllChecked}
              onPress={() => onChange(areAllChecked ? [] : shops.map(({ id }) => id))}
            />
          )}
          {matchingShops.map(({ id, name, photoUrl }, index) => (
            <CheckRow
              key={id}
              hasDivider={hasSelectAll || index > 0}
              leading={<Avatar isSquare name={name} photoUrl={photoUrl} />}
              title={name}
              isChecked={shopIds.includes(id)}
              onPress={() => onChange(xor(shopIds, [id]))}
            />
          ))}
          {matchingShops.length === 0 && (
            <ListRow icon="search-outline" tone="neutral" title={t('chain.noMatches')} />
          )}
        </ScrollView>
      </Card>
      {error && <FieldError error={error} />}
    </View>
  );
}
