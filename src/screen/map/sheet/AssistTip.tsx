import {StyleSheet} from 'react-native';
import {AppText} from '../../../component/AppText';
import {Card} from '../../../component/Card';
import {useText} from '../../../component/LanguageProvider';
import {Note} from '../../../component/Note';
import {space} from '../../../constant';

interface AssistTipProps {
  isFree: boolean;
}

export function AssistTip({isFree}: AssistTipProps) {
  const {assistTip, paidTip} = useText().station;
  return (
    <Card style={styles.tip}>
      <Note glyph="bolt">
        {isFree ? (
          <>
            {assistTip.before}
            <AppText variant="label">{assistTip.choice}</AppText>
            {assistTip.after}
          </>
        ) : (
          paidTip
        )}
      </Note>
    </Card>
  );
}

const styles = StyleSheet.create({
  tip: {padding: space.md},
});
