import { useNavigation } from '@react-navigation/native';

/**
 * Returns a function that closes the calling screen if it is still on top. After a double tap or
 * a slow request, an unconditional goBack would close another screen.
 */
export function useCloseScreen() {
    const navigation = useNavigation();
    return () => {
        if (navigation.isFocused()) {
            navigation.goBack();
        }
    };
}
