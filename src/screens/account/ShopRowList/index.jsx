import { FlashList } from '@shopify/flash-list';
import identity from 'lodash/identity';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CardSegment } from '../../../components';
import { useTheme } from '../../../theme';

/** A card with one `renderRow(shopId, hasDivider)` per shop, virtualized for large chains. */
export function ShopRowList({ shopIds, renderRow, ...listProps }) {
  const { spacing } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <FlashList
      {...listProps}
      data={shopIds}
      keyExtractor={identity}
      contentContainerStyle={{ padding: spacing.lg, paddingBottom: bottom + spacing.xl }}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === shopIds.length - 1}>
          {renderRow(item, index > 0)}
        </CardSegment>
      )}
    />
  );
}
