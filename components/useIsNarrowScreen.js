import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 375;

/** Returns whether a small phone or large text leaves too little width for the full layout. */
export function useIsNarrowScreen() {
    const { width, fontScale } = useWindowDimensions();
    return width / fontScale < NARROW_WIDTH;
}
