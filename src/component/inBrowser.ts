import {Platform, type ViewStyle} from 'react-native';

/** CSS that makes a browser treat a view as phones already do. */
export function inBrowser(css: Record<string, string>): ViewStyle {
  return Platform.select({web: css, default: {}});
}
