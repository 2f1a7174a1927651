import type {StyleProp, ViewStyle} from 'react-native';
import type {Palette} from '../constant';
import {useSetting} from '../redux';
import {useText} from './LanguageProvider';
import {Segmented} from './Segmented';

interface FilterToggleProps {
  fill: keyof Palette;
  style?: StyleProp<ViewStyle>;
}

export function FilterToggle(props: FilterToggleProps) {
  const {label, ...choices} = useText().common.filter;
  const [filter, setFilter] = useSetting('filter');
  return (
    <Segmented
      label={label}
      choices={choices}
      value={filter}
      onChange={setFilter}
      {...props}
    />
  );
}
