import {useState} from 'react';
import {FlatList, View} from 'react-native';
import {Button} from '../../component/Button';
import {EmptyState} from '../../component/EmptyState';
import {FeedAge} from '../../component/FeedAge';
import {FreshnessBanner} from '../../component/FreshnessBanner';
import {useText} from '../../component/LanguageProvider';
import {layout} from '../../component/layout';
import {Page, pageContentStyle} from '../../component/Page';
import {UnkeptBanner} from '../../component/UnkeptBanner';
import type {SavedStation} from '../../core/saved';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {usePullToRefresh} from '../../hooks/useManualRefresh';
import {useSavedStations} from '../../hooks/useSavedStations';
import {RenameDialog} from './RenameDialog';
import {SavedRow} from './SavedRow';

export function SavedScreen() {
  const text = useText().saved;
  const entries = useSavedStations();
  const {showNearby} = useAppNavigation();
  const [renaming, setRenaming] = useState<SavedStation | null>(null);

  return (
    <Page title={text.title} aside={entries.length > 0 && <FeedAge />}>
      <FlatList
        data={entries}
        keyExtractor={({saved}) => saved.id}
        renderItem={({item}) => <SavedRow {...item} onRename={setRenaming} />}
        ListHeaderComponent={
          <View style={layout.stack}>
            <UnkeptBanner />
            <FreshnessBanner />
          </View>
        }
        ListEmptyComponent={
          <EmptyState glyph="star" title={text.empty} help={text.emptyHelp}>
            <Button label={text.findStation} onPress={showNearby} />
          </EmptyState>
        }
        refreshControl={usePullToRefresh()}
        contentContainerStyle={pageContentStyle}
      />
      {renaming && (
        <RenameDialog saved={renaming} onClose={() => setRenaming(null)} />
      )}
    </Page>
  );
}
