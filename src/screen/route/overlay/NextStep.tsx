import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../component/AppText';
import {Card} from '../../../component/Card';
import {Glyph} from '../../../component/Glyph';
import {useText} from '../../../component/LanguageProvider';
import {layout} from '../../../component/layout';
import {Touchable} from '../../../component/Touchable';
import {space} from '../../../constant';
import {currentStep, type Leg, type Trip} from '../../../core/trip';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useDistanceText} from '../../../hooks/useDistanceText';
import {maneuverGlyphs} from '../maneuverGlyphs';

interface NextStepProps {
  trip: Trip;
  onPress: () => void;
}

const SETTING_OFF_M = 15;
const TURN_IS_NEAR_M = 40;

/** Which way to set off, and from then on the turn that comes next. */
export function NextStep({
  trip: {legs, legIndex, shareDone, standingAt},
  onPress,
}: NextStepProps) {
  const text = useText();
  const distanceText = useDistanceText();
  const atStop = ({stop, to}: Leg) => text.route.stop[stop](to.name);
  // At a pickup or dock: what to do there, over the way on from it.
  const chore = standingAt === 'stop' && atStop(legs[legIndex]);
  const [leg, share] = chore
    ? [legs[legIndex + 1], 0]
    : [legs[legIndex], shareDone];
  const {index, leftM} = currentStep(leg, share);
  const isSettingOff = index === 0 && leg.distanceM * share < SETTING_OFF_M;
  const step = leg.steps.at(isSettingOff ? 0 : index + 1);
  const instruction = step ? text.describeStep(step) : atStop(leg);
  const howFar = (metres: number) =>
    text.route[isSettingOff ? 'forDistance' : 'inDistance'](
      distanceText(metres),
    );

  // Said as each step begins and again near its end, not at every fix.
  const spokenM = Math.min(
    leg.steps.at(index)?.distanceM ?? leg.distanceM,
    leftM > TURN_IS_NEAR_M ? Infinity : TURN_IS_NEAR_M,
  );
  useAnnouncement(
    [chore, howFar(spokenM), instruction].filter(Boolean).join(', '),
  );

  return (
    <Touchable
      testID="next-step"
      accessibilityHint={text.route.stepsHint}
      onPress={onPress}>
      <Card style={[layout.row, layout.floating, styles.card]}>
        <Glyph
          name={step && !chore ? maneuverGlyphs[step.maneuver] : 'flag'}
          tone="accentInk"
          size={28}
        />
        <View style={layout.fill}>
          {chore ? (
            <AppText variant="strong">{chore}</AppText>
          ) : (
            <AppText variant="caption" tone="muted">
              {howFar(leftM)}
            </AppText>
          )}
          <AppText variant={chore ? 'caption' : 'strong'}>
            {instruction}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: space.sm, paddingHorizontal: space.md},
});
