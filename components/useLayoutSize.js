import { useState } from 'react';

/** Returns a view's last visible `{ width, height }`, null until measured, and its onLayout handler. */
export function useLayoutSize() {
    const [size, setSize] = useState(null);
    const handleLayout = (event) => {
        const { width, height } = event.nativeEvent.layout;
        if (width > 0 && height > 0) {
            setSize({ width, height });
        }
    };
    return [size, handleLayout];
}
