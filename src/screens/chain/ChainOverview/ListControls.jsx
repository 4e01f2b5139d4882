import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipGroup, Pill, SearchField, Text } from '../../../components';
import { VIEWS } from './useShopList';
import useStyles from './styles';

export function ListControls({ list }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <View style={styles.listTitle}>
        <Text role="heading" variant="bodyStrong">
          {t('common.shopCount', { count: list.shopCount })}
        </Text>
        <Pill
          tone="primary"
          icon="stats-chart"
          label={t('chain.report')}
          onPress={() => navigation.navigate('ChainReport')}
        />
      </View>
      {list.hasControls && (
        <>
          <SearchField
            value={list.searchText}
            onChangeText={list.setSearchText}
            placeholder={t('chain.search')}
            style={styles.search}
          />
          <ChipGroup
            label={t('chain.viewLabel')}
            options={VIEWS.map((value) => ({ value, label: t(`chain.views.${value}`) }))}
            value={list.view}
            onChange={list.setView}
            style={styles.views}
          />
        </>
      )}
    </>
  );
}
