import xor from 'lodash/xor';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Card, Icon, ListRow, Text } from '../../../components';
import useStyles from './styles';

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
  const hasSeveralShops = shops.length > 1;
  const areAllChecked = shops.every(({ id }) => shopIds.includes(id));

  return (
    <View style={styles.field}>
      <Text role="heading" variant="label">
        {t('team.shopsLabel')}
      </Text>
      <Card isList>
        {hasSeveralShops && (
          <CheckRow
            icon="albums-outline"
            tone="neutral"
            title={t('team.everyShop')}
            isChecked={areAllChecked}
            onPress={() => onChange(areAllChecked ? [] : shops.map(({ id }) => id))}
          />
        )}
        {shops.map(({ id, name, photoUrl }) => (
          <CheckRow
            key={id}
            hasDivider={hasSeveralShops}
            leading={<Avatar isSquare name={name} photoUrl={photoUrl} />}
            title={name}
            isChecked={shopIds.includes(id)}
            onPress={() => onChange(xor(shopIds, [id]))}
          />
        ))}
      </Card>
      {error && (
        <Text role="alert" variant="caption" color="error">
          {t(error.message)}
        </Text>
      )}
    </View>
  );
}
