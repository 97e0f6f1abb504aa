import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

/** A modal stays above the whole stack, so it must close when a tapped push opens another screen. */
export function useCloseOnBlur(onClose) {
    // Undefined outside a navigator, as on the Welcome screen.
    const navigation = useContext(NavigationContext);
    useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);
}
