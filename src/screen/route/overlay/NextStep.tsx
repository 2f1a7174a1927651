import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../component/AppText';
import {Card} from '../../../component/Card';
import {Glyph} from '../../../component/Glyph';
import {useText} from '../../../component/LanguageProvider';
import {layout} from '../../../component/layout';
import {space} from '../../../constant';
import {currentStep, type Leg} from '../../../core/trip';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useDistanceText} from '../../../hooks/useDistanceText';
import {maneuverGlyphs} from '../maneuverGlyphs';

interface NextStepProps {
  leg: Leg;
  shareDone: number;
}

const SETTING_OFF_M = 15;
const TURN_IS_NEAR_M = 40;

/** Which way to set off, and from then on the turn that comes next. */
export function NextStep({leg, shareDone}: NextStepProps) {
  const text = useText();
  const distanceText = useDistanceText();
  const {index, leftM} = currentStep(leg, shareDone);
  const isSettingOff = index === 0 && leg.distanceM * shareDone < SETTING_OFF_M;
  const step = leg.steps.at(isSettingOff ? 0 : index + 1);
  const instruction = step
    ? text.describeStep(step)
    : text.route.stop[leg.stop](leg.to.name);
  const howFar = (metres: number) =>
    text.route[isSettingOff ? 'forDistance' : 'inDistance'](
      distanceText(metres),
    );

  // Said as each step begins and again near its end, not at every fix.
  const spokenM = Math.min(
    leg.steps.at(index)?.distanceM ?? leg.distanceM,
    leftM > TURN_IS_NEAR_M ? Infinity : TURN_IS_NEAR_M,
  );
  useAnnouncement(`${howFar(spokenM)}, ${instruction}`);

  return (
    <Card
      testID="next-step"
      accessible
      style={[layout.row, layout.floating, styles.card]}>
      <Glyph
        name={step ? maneuverGlyphs[step.maneuver] : 'flag'}
        tone="accentInk"
        size={28}
      />
      <View style={layout.fill}>
        <AppText variant="caption" tone="muted">
          {howFar(leftM)}
        </AppText>
        <AppText variant="strong">{instruction}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: space.sm, paddingHorizontal: space.md},
});
