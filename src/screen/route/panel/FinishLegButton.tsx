import {useText} from '../../../component/LanguageProvider';
import {LinkButton} from '../../../component/LinkButton';
import type {Leg} from '../../../core/trip';
import {useHasElapsed} from '../../../hooks/useHasElapsed';

interface FinishLegButtonProps {
  stop: Leg['stop'];
  onPress: () => void;
}

// Each leg's button takes the last one's place, where a double tap would end both.
const DOUBLE_TAP_MS = 700;

export function FinishLegButton({stop, onPress}: FinishLegButtonProps) {
  const text = useText().route;
  const isNew = !useHasElapsed(DOUBLE_TAP_MS);

  return (
    <LinkButton
      label={text.finishLeg[stop]}
      tone="text"
      disabled={isNew}
      onPress={onPress}
    />
  );
}
