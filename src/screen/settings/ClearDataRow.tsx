import {useState} from 'react';
import {AppText} from '../../component/AppText';
import {Card} from '../../component/Card';
import {Dialog} from '../../component/Dialog';
import {Glyph} from '../../component/Glyph';
import {useText} from '../../component/LanguageProvider';
import {layout} from '../../component/layout';
import {useWhereabouts} from '../../component/LocationProvider';
import {Touchable} from '../../component/Touchable';
import {hideToast, showToast} from '../../configs/toast';
import {useClearFeedCache} from '../../hooks/feed';
import {useServices} from '../../hooks/useServices';
import {regionUnits} from '../../localization';
import {riderDataCleared, useAppDispatch} from '../../redux';

export function ClearDataRow() {
  const {settings: text, storage} = useText();
  const {locale} = useServices();
  const {setManualPoint} = useWhereabouts();
  const dispatch = useAppDispatch();
  const clearFeedCache = useClearFeedCache();
  const [isAsking, setIsAsking] = useState(false);

  function clear() {
    setIsAsking(false);
    // An "Undo" still on show would bring a station back.
    hideToast();
    setManualPoint(null);
    dispatch(riderDataCleared({units: regionUnits(locale)}));
    clearFeedCache().catch(() =>
      showToast({edge: 'alertEdge', title: storage.clearFailed}),
    );
  }

  return (
    <>
      <Touchable aria-label={text.clear} onPress={() => setIsAsking(true)}>
        <Card style={layout.row}>
          <Glyph name="delete" tone="danger" />
          <AppText variant="strong" tone="danger" style={layout.fill}>
            {text.clear}
          </AppText>
        </Card>
      </Touchable>
      {isAsking && (
        <Dialog
          title={text.clearQuestion}
          confirm={{kind: 'danger', label: text.confirmClear, onPress: clear}}
          onCancel={() => setIsAsking(false)}>
          <AppText>{text.clearDetail}</AppText>
        </Dialog>
      )}
    </>
  );
}
