import Toast from 'react-native-toast-message';
import { ApiError, reasonFor } from '../services/apiError';

/** @param {{ detail?: string, icon?: string, onPress?: () => void }} [options] */
export function showToast(message, { detail, icon = 'checkmark-circle', onPress } = {}) {
  Toast.show({ type: 'pinfolk', props: { message, detail, icon, onPress } });
}

export function showError(error) {
  if (!(error instanceof ApiError)) console.error(error);
  Toast.show({ type: 'pinfolk', props: { message: reasonFor(error), icon: 'alert-circle', isError: true } });
}
