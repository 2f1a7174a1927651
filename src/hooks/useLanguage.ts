import {phoneLanguage, type Language} from '../localization';
import {useSetting} from '../redux';
import {useIsForeground} from './useIsForeground';
import {useServices} from './useServices';

export function useLanguage(): Language {
  const {locale} = useServices();
  const [choice] = useSetting('language');
  // Android changes its language without restarting the app: look again on return.
  useIsForeground();
  return choice === 'phone' ? phoneLanguage(locale.languageTags()) : choice;
}
