import {useText} from '../component/LanguageProvider';
import {showToast} from '../configs/toast';

export function useLinkFailureToast(): () => void {
  const text = useText();
  return () => showToast({edge: 'alertEdge', title: text.common.linkFailed});
}
