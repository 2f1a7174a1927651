import {
  getLocales,
  uses24HourClock,
  usesMetricSystem,
} from 'react-native-localize';
import type {LocaleService} from './services';

export const locale: LocaleService = {
  languageTags: () => getLocales().map(({languageTag}) => languageTag),
  usesMetric: usesMetricSystem,
  uses24HourClock,
};
