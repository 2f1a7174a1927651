import {useState} from 'react';
import {KeyboardAvoidingView} from 'react-native';
import {FeedAge} from '../../component/FeedAge';
import {useText} from '../../component/LanguageProvider';
import {layout} from '../../component/layout';
import {Page} from '../../component/Page';
import {NearbyList} from './NearbyList';
import {SearchField} from './SearchField';

export function NearbyScreen() {
  const text = useText();
  const [typed, setTyped] = useState('');
  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <Page title={text.common.tabs.nearby} aside={<FeedAge />}>
        <SearchField value={typed} onChange={setTyped} />
        <NearbyList query={typed.trim()} />
      </Page>
    </KeyboardAvoidingView>
  );
}
