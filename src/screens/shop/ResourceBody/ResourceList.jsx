import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import {
  CardSegment,
  ConnectionBanner,
  DataState,
  Divider,
  ListScrollView,
  SectionHeader,
} from '../../../components';
import { BodyFrame } from './BodyFrame';
import { PageFooter } from './PageFooter';
import useStyles from './styles';

const getEntryKey = ({ key }) => key;
const getEntryType = ({ row }) => (row ? 'row' : 'section');

/**
 * FlashList keeps its first visible entry in position. The first section's key never changes, so a
 * new row appears under it for a reader at the top, and does not move one who has scrolled down.
 */
function flattenSections(sections) {
  return sections
    .filter(({ rows }) => rows.length > 0)
    .flatMap(({ title, detail, rows }, sectionIndex) => [
      { key: sectionIndex === 0 ? 'firstSection' : `section:${title}`, title, detail },
      ...rows.map((row, index) => ({
        key: `row:${row.id}`,
        row,
        isFirst: index === 0,
        isLast: index === rows.length - 1,
      })),
    ]);
}

function CardRow({ isFirst, isLast, isTarget, children }) {
  const styles = useStyles();
  return (
    <CardSegment
      isFirst={isFirst}
      isLast={isLast}
      testID={isTarget ? 'highlighted-row' : undefined}
      style={[styles.inset, isTarget && styles.target]}
    >
      {!isFirst && <Divider style={styles.divider} />}
      {isTarget && <View style={styles.targetMarker} />}
      {children}
    </CardSegment>
  );
}

/** Scrolls to `targetIndex`. Cached rows can still move, so it repeats until the data is current. */
function useScrollToTarget(listRef, targetIndex, isCurrent) {
  const [isLoaded, setIsLoaded] = useState(false);
  const isFinished = useRef(false);
  useEffect(() => {
    if (!isLoaded || targetIndex < 0 || isFinished.current) return;
    isFinished.current = isCurrent;
    const scrollToTarget = () =>
      listRef.current?.scrollToIndex({ index: targetIndex, viewPosition: 0.3 });
    // The first offset comes from estimated row heights, and the second from measured ones.
    scrollToTarget().then(scrollToTarget);
  }, [isCurrent, isLoaded, listRef, targetIndex]);
  return () => setIsLoaded(true);
}

/**
 * The virtualized body of a screen that lists a resource, paginated or not.
 *
 * @param {object} props
 * @param {{title?: string, detail?: string, rows: {id: string}[]}[]} props.sections
 * @param {(row: object) => React.ReactNode} props.renderRow
 * @param {object} props.empty The props of the `EmptyState` for data without rows.
 * @param {string} [props.filterKey] The list returns to its top when this changes.
 * @param {string} [props.targetRowId] A row to scroll to and highlight.
 * @param {boolean} [props.isFeed] Whether new rows arrive at the top.
 * @param {boolean} [props.hasCards] Whether the rows of a section are drawn inside a card.
 */
export function ResourceList({
  resource,
  sections,
  renderRow,
  hero,
  header,
  empty,
  skeleton,
  filterKey,
  targetRowId,
  isFeed = false,
  hasCards = true,
}) {
  const styles = useStyles();
  const listRef = useRef(null);
  const entries = useMemo(() => flattenSections(sections), [sections]);
  const targetIndex = targetRowId ? entries.findIndex(({ row }) => row?.id === targetRowId) : -1;
  const handleLoad = useScrollToTarget(listRef, targetIndex, resource.isCurrent);
  useEffect(() => {
    listRef.current.scrollToTop();
  }, [filterKey]);

  const renderEntry = useCallback(
    ({ item: { row, title, detail, isFirst, isLast } }) => {
      if (!row && !title) return <View style={styles.spacer} />;
      if (!row) return <SectionHeader title={title} detail={detail} style={styles.section} />;
      if (!hasCards) return <View style={styles.inset}>{renderRow(row)}</View>;
      return (
        <CardRow isFirst={isFirst} isLast={isLast} isTarget={row.id === targetRowId}>
          {renderRow(row)}
        </CardRow>
      );
    },
    [hasCards, renderRow, styles, targetRowId],
  );

  return (
    <BodyFrame resource={resource} hasHero={Boolean(hero)}>
      {(scrollProps) => (
        <FlashList
          {...scrollProps}
          ref={listRef}
          testID="resource-list"
          data={entries}
          renderItem={renderEntry}
          keyExtractor={getEntryKey}
          getItemType={getEntryType}
          maintainVisibleContentPosition={{ disabled: !isFeed }}
          onLoad={handleLoad}
          onEndReached={resource.loadMore}
          onEndReachedThreshold={1}
          renderScrollComponent={ListScrollView}
          onScrollBeginDrag={Keyboard.dismiss}
          keyboardShouldPersistTaps="handled"
          ListHeaderComponent={
            <>
              {hero}
              <ConnectionBanner resource={resource} style={styles.banner} />
              {header}
            </>
          }
          ListEmptyComponent={
            <View style={styles.content}>
              <DataState resource={resource} skeleton={skeleton} empty={empty} />
            </View>
          }
          ListFooterComponent={resource.hasMore ? <PageFooter resource={resource} /> : null}
        />
      )}
    </BodyFrame>
  );
}
