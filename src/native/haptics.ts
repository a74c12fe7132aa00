import {trigger} from 'react-native-haptic-feedback';

export const hapticTick = (): void => trigger('impactLight');
