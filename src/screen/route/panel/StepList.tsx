import {memo} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../component/AppText';
import {Card} from '../../../component/Card';
import {Glyph} from '../../../component/Glyph';
import {useText} from '../../../component/LanguageProvider';
import {layout} from '../../../component/layout';
import {Note} from '../../../component/Note';
import {currentStep, type Leg, type Trip} from '../../../core/trip';
import {useDistanceText} from '../../../hooks/useDistanceText';
import {maneuverGlyphs} from '../maneuverGlyphs';

interface StepListProps {
  trip: Trip;
}

interface LegStepsProps {
  leg: Leg;
  /** -1 on a leg that has not begun. */
  currentIndex: number;
}

export function StepList({trip}: StepListProps) {
  const text = useText();

  return (
    <>
      <AppText variant="strong" role="heading">
        {text.route.steps}
      </AppText>
      {trip.legs.slice(trip.legIndex).map((leg, index) => (
        <LegSteps
          key={leg.stop}
          leg={leg}
          currentIndex={
            index === 0 ? currentStep(leg, trip.shareDone).index : -1
          }
        />
      ))}
    </>
  );
}

const LegSteps = memo(({leg, currentIndex}: LegStepsProps) => {
  const text = useText();
  const distanceText = useDistanceText();
  return (
    <Card style={layout.stack}>
      {leg.steps.map((step, index) => {
        const isCurrent = index === currentIndex;
        return (
          index >= currentIndex && (
            <View key={index} testID="route-step" style={layout.row}>
              <Glyph
                name={maneuverGlyphs[step.maneuver]}
                tone={isCurrent ? 'accentInk' : 'muted'}
              />
              <AppText
                variant={isCurrent ? 'label' : 'body'}
                style={layout.fill}>
                {`${text.describeStep(step)}, ${distanceText(step.distanceM)}`}
              </AppText>
            </View>
          )
        );
      })}
      <Note glyph="flag" tone="muted">
        {text.route.stop[leg.stop](leg.to.name)}
      </Note>
    </Card>
  );
});
