// Short messages at the top of the screen. ToastHost draws them.
import Toast from 'react-native-toast-message';

export function showSuccessToast(title) {
    Toast.show({ type: 'success', text1: title, visibilityTime: 2000 });
}

export function showErrorToast(title, message) {
    Toast.show({ type: 'error', text1: title, text2: message, visibilityTime: 6000 });
}
