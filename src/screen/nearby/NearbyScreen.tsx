import {useScrollToTop} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {
  FlatList,
  Keyboard,
  KeyboardAvoidingView,
  StyleSheet,
  View,
} from 'react-native';
import {Banner} from '../../component/Banner';
import {FeedAge} from '../../component/FeedAge';
import {FilterToggle} from '../../component/FilterToggle';
import {FreshnessBanner} from '../../component/FreshnessBanner';
import {useText} from '../../component/LanguageProvider';
import {layout} from '../../component/layout';
import {useWhereabouts} from '../../component/LocationProvider';
import {Page, pageContentStyle} from '../../component/Page';
import type {LiveStation} from '../../core/stations';
import {usePullToRefresh} from '../../hooks/useManualRefresh';
import {NearbyRow} from './NearbyRow';
import {NoRows} from './NoRows';
import {SearchField} from './SearchField';
import {useNearbyRows} from './useNearbyRows';
import {useNeighbourhoods} from './useNeighbourhoods';

const ROWS_ON_A_SCREEN = 7;
const SCREENS_KEPT_DRAWN = 5;

export function NearbyScreen() {
  const text = useText();
  const {origin, status} = useWhereabouts();
  const [typed, setTyped] = useState('');
  const query = typed.trim();
  const {stations, reachById, labels} = useNearbyRows(query);
  const neighbourhoodOf = useNeighbourhoods();

  const list = useRef<FlatList<LiveStation>>(null);
  useScrollToTop(list);
  useEffect(() => {
    list.current?.scrollToOffset({offset: 0, animated: false});
  }, [query]);

  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <Page title={text.common.tabs.nearby} aside={<FeedAge />}>
        <SearchField value={typed} onChange={setTyped} />
        <FlatList
          ref={list}
          data={stations}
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
              {query === '' && (
                <FilterToggle fill="card" style={styles.filter} />
              )}
              <FreshnessBanner />
              {!origin && status !== 'locating' && (
                <Banner
                  glyph="locationOff"
                  message={text.nearby.fromCityCentre}
                />
              )}
            </View>
          }
          ListEmptyComponent={
            <NoRows isLooking={!stations} isSearch={query !== ''} />
          }
          refreshControl={usePullToRefresh()}
          initialNumToRender={ROWS_ON_A_SCREEN}
          maxToRenderPerBatch={ROWS_ON_A_SCREEN}
          windowSize={SCREENS_KEPT_DRAWN}
          keyboardShouldPersistTaps="handled"
          onScrollBeginDrag={Keyboard.dismiss}
          contentContainerStyle={pageContentStyle}
        />
      </Page>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  filter: {alignSelf: 'flex-start'},
});
