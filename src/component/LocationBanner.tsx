import {Banner} from './Banner';
import {useText} from './LanguageProvider';
import {useWhereabouts} from './LocationProvider';
import {useLinkFailureToast} from '../hooks/useLinkFailureToast';
import {useServices} from '../hooks/useServices';

export function LocationBanner() {
  const text = useText().location;
  const {city, location} = useServices();
  const {status, requestAccess, setManualPoint} = useWhereabouts();
  const reportFailure = useLinkFailureToast();
  const openSettings = {
    label: text.openSettings,
    onPress: () => location.openSettings().catch(reportFailure),
  };

  switch (status) {
    case 'located':
    case 'locating':
      return null;
    case 'denied':
      return (
        <Banner
          glyph="locationOff"
          message={text.denied}
          action={{label: text.enable, onPress: requestAccess}}
        />
      );
    case 'blocked':
      return (
        <Banner
          glyph="locationOff"
          message={`${text.denied} ${text.blocked}`}
          action={openSettings}
        />
      );
    case 'approximate':
      return (
        <Banner
          glyph="locate"
          message={text.approximate}
          action={openSettings}
        />
      );
    case 'noFix':
    case 'lostFix':
      return <Banner glyph="locationOff" message={text[status]} />;
    case 'outside':
      return <Banner glyph="map" message={text.outside(city.name)} />;
    case 'manual':
      return (
        <Banner
          glyph="pin"
          message={text.manual}
          action={{label: text.clearPoint, onPress: () => setManualPoint(null)}}
        />
      );
  }
}
