import { Canvas, Path } from '@shopify/react-native-skia';
import range from 'lodash/range.js';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext.jsx';
import { useLayoutSize } from './useLayoutSize.js';

const LINE_COUNT = 17;
const POINT_COUNT = 60;

const computeBellCurve = (value, center, width) => Math.exp(-(((value - center) / width) ** 2));

/** `depth` runs from 0 for the top line to 1 for the bottom one. */
function buildLine(depth, { width, height }) {
    const strength = computeBellCurve(depth, 0.45, 0.3);
    const points = range(POINT_COUNT + 1).map((index) => {
        const fraction = index / POINT_COUNT;
        const crest =
            computeBellCurve(fraction, 0.7 - 0.36 * depth, 0.2) * (0.03 + 0.17 * strength);
        const ripple = 0.008 * Math.sin(fraction * 8 + depth * 7);
        return `${fraction * width} ${(0.18 + 0.78 * depth - crest + ripple) * height}`;
    });
    return { path: `M ${points.join(' L ')}`, opacity: 0.07 + 0.7 * strength ** 2 };
}

/** An illustration of lines of swell that fills a box with `style`, behind `children`. */
export const SwellLines = ({ style, children }) => {
    const { colors } = useTheme();
    const [size, handleLayout] = useLayoutSize();
    return (
        <View aria-hidden style={style} onLayout={handleLayout}>
            {size && (
                <Canvas style={{ position: 'absolute', ...size }}>
                    {range(LINE_COUNT).map((index) => (
                        <Path
                            key={index}
                            {...buildLine(index / (LINE_COUNT - 1), size)}
                            color={colors.accent}
                            style="stroke"
                            strokeWidth={1.5}
                        />
                    ))}
                </Canvas>
            )}
            {children}
        </View>
    );
};
