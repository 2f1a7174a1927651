import {useScrollToTop} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {FlatList, Keyboard, StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {Banner} from '../../component/Banner';
import {FilterToggle} from '../../component/FilterToggle';
import {FreshnessBanner} from '../../component/FreshnessBanner';
import {useText} from '../../component/LanguageProvider';
import {layout} from '../../component/layout';
import {useWhereabouts} from '../../component/LocationProvider';
import {pageContentStyle} from '../../component/Page';
import type {LiveStation} from '../../core/stations';
import {usePullToRefresh} from '../../hooks/useManualRefresh';
import {NearbyRow} from './NearbyRow';
import {NoRows} from './NoRows';
import {useNearbyRows} from './useNearbyRows';
import {useNeighbourhoods} from './useNeighbourhoods';

interface NearbyListProps {
  query: string;
}

const FIRST_ROWS = 4;
const SHORTEST_ROW = 96;
const SCREENS_KEPT_DRAWN = 5;

// By place, so that a keystroke rewrites the rows instead of building new ones.
const keyByPlace = (_: LiveStation, index: number) => String(index);

export function NearbyList({query}: NearbyListProps) {
  const text = useText();
  const {origin, status} = useWhereabouts();
  // Until the rider scrolls these results, one screenful is all there is to draw.
  const [scrolledQuery, setScrolledQuery] = useState<string | null>(null);
  const isScrolled = scrolledQuery === query;
  const screenful = Math.ceil(useSafeAreaFrame().height / SHORTEST_ROW);
  const {stations, reachById, labels} = useNearbyRows(query, isScrolled);
  const neighbourhoodOf = useNeighbourhoods();

  const list = useRef<FlatList<LiveStation>>(null);
  useScrollToTop(list);
  useEffect(() => {
    if (scrolledQuery !== null && !isScrolled) {
      list.current?.scrollToOffset({offset: 0, animated: false});
      setScrolledQuery(null);
    }
  }, [scrolledQuery, isScrolled]);

  return (
    <FlatList
      ref={list}
      data={isScrolled ? stations : stations?.slice(0, screenful)}
      keyExtractor={keyByPlace}
      renderItem={({item}) => (
        <NearbyRow
          station={item}
          label={labels.get(item.id)}
          neighbourhood={neighbourhoodOf?.(item)}
          origin={origin}
          reach={reachById?.get(item.id)}
        />
      )}
      ListHeaderComponent={
        <View style={layout.stack}>
          {query === '' && <FilterToggle fill="card" style={styles.filter} />}
          <FreshnessBanner />
          {!origin && status !== 'locating' && (
            <Banner glyph="locationOff" message={text.nearby.fromCityCentre} />
          )}
        </View>
      }
      ListEmptyComponent={
        <NoRows isLooking={!stations} isSearch={query !== ''} />
      }
      refreshControl={usePullToRefresh()}
      initialNumToRender={FIRST_ROWS}
      maxToRenderPerBatch={screenful}
      windowSize={SCREENS_KEPT_DRAWN}
      keyboardShouldPersistTaps="handled"
      onScroll={({nativeEvent}) =>
        nativeEvent.contentOffset.y > 0 && setScrolledQuery(query)
      }
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={pageContentStyle}
    />
  );
}

const styles = StyleSheet.create({
  filter: {alignSelf: 'flex-start'},
});
