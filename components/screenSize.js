import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 375;
const SHORT_HEIGHT = 700;

/** Returns whether a small phone or large text leaves too little width for the full layout. */
export function useIsNarrowScreen() {
    const { width, fontScale } = useWindowDimensions();
    return width / fontScale < NARROW_WIDTH;
}

export function useIsShortScreen() {
    return useWindowDimensions().height < SHORT_HEIGHT;
}
