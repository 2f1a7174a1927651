import {trigger} from 'react-native-haptic-feedback';
import type {HapticsService} from './services';

export const haptics: HapticsService = {
  warn: () => trigger('notificationWarning'),
  celebrate: () => trigger('notificationSuccess'),
};
