import {Banner} from '../../../component/Banner';
import {Button} from '../../../component/Button';
import {Facts} from '../../../component/Facts';
import {useText} from '../../../component/LanguageProvider';
import {useUserPoint} from '../../../component/LocationProvider';
import type {SheetPlacement} from '../../../component/Sheet';
import {Waiting} from '../../../component/Waiting';
import {straightWalk} from '../../../core/geo';
import type {Station} from '../../../core/stations';
import {useDistanceText} from '../../../hooks/useDistanceText';
import {useLinkFailureToast} from '../../../hooks/useLinkFailureToast';
import {useServices} from '../../../hooks/useServices';
import {formatDuration} from '../../../localization';
import type {PlanFailure} from '../usePlannedTrip';
import {Panel} from './Panel';

interface NoRouteProps {
  placement: SheetPlacement;
  target: Station;
  /** Null while the route is still being found. */
  failure: PlanFailure | null;
  onRetry: () => void;
}

export function NoRoute({placement, target, failure, onRetry}: NoRouteProps) {
  const text = useText();
  const {links} = useServices();
  const point = useUserPoint();
  const distanceText = useDistanceText();
  const reportFailure = useLinkFailureToast();
  const estimate = point && straightWalk(point, target);

  return (
    <Panel
      placement={placement}
      title={estimate ? formatDuration(estimate.durationS) : target.name}
      facts={
        estimate && (
          <Facts
            facts={[text.route.estimate, distanceText(estimate.distanceM)]}
          />
        )
      }>
      {failure ? (
        <>
          <Banner glyph="alert" message={text.route.failure[failure]} />
          <Button
            glyph="map"
            label={text.route.openMaps}
            onPress={() => links.openMaps(target).catch(reportFailure)}
          />
          {(failure === 'connection' || failure === 'damaged') && (
            <Button kind="plain" label={text.common.retry} onPress={onRetry} />
          )}
        </>
      ) : (
        <Waiting message={text.route.planning} />
      )}
    </Panel>
  );
}
