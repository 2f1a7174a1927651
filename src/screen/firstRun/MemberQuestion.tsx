import {StyleSheet, View} from 'react-native';
import {AppText} from '../../component/AppText';
import {FieldError} from '../../component/FieldError';
import {useText} from '../../component/LanguageProvider';
import {layout} from '../../component/layout';
import {usePalette} from '../../component/ThemeProvider';
import {Touchable} from '../../component/Touchable';
import {radius, size} from '../../constant';

interface MemberQuestionProps {
  answer: boolean | null;
  onAnswer: (isMember: boolean) => void;
  isOverdue: boolean;
}

const CHOICES = [
  {id: 'yes', isMember: true},
  {id: 'no', isMember: false},
] as const;

export function MemberQuestion({
  answer,
  onAnswer,
  isOverdue,
}: MemberQuestionProps) {
  const text = useText().firstRun;
  const palette = usePalette();
  return (
    <View style={layout.stack}>
      <AppText variant="strong">{text.memberQuestion}</AppText>
      <View style={layout.row}>
        {CHOICES.map(({id, isMember}) => (
          <Touchable
            key={id}
            testID={`member-${id}`}
            aria-label={text[id]}
            selected={answer === isMember}
            onPress={() => onAnswer(isMember)}
            style={[
              styles.choice,
              {
                backgroundColor: palette.card,
                borderColor:
                  answer === isMember ? palette.accentInk : palette.card,
              },
            ]}>
            <AppText variant="strong">{text[id]}</AppText>
          </Touchable>
        ))}
      </View>
      {isOverdue && <FieldError message={text.answerFirst} />}
    </View>
  );
}

const styles = StyleSheet.create({
  choice: {
    flex: 1,
    minHeight: size.button,
    alignItems: 'center',
    borderRadius: radius.card,
    borderWidth: 2,
  },
});
