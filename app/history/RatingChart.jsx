import { Canvas, Circle, Path, Rect, RoundedRect } from '@shopify/react-native-skia';
import { MIN_BEST_RATING, RATING_RANGE } from '@swellback/domain';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.jsx';
import { Column, Row } from '../../components/Layout.jsx';
import { useLayoutSize } from '../../components/useLayoutSize.js';
import { RADII } from '../../constants/theme.js';
import { useTheme } from '../../context/ThemeContext.jsx';

const PLOT_HEIGHT = 132;
const PLOT_INSET = 8;
const AXIS_RATINGS = [10, 7, 4, 1];

/** A scatter plot of `points` with the `trend` from computeRatingTrend. */
export const RatingChart = ({ label, points, trend: { bins, bestBin }, formatValue }) => {
    const { colors } = useTheme();
    const [size, handleLayout] = useLayoutSize();
    const { minValue } = bins[0];
    const valueRange = bins.at(-1).maxValue - minValue;

    const getX = (value) =>
        PLOT_INSET +
        (valueRange > 0 ? (value - minValue) / valueRange : 0.5) * (size.width - 2 * PLOT_INSET);
    const getY = (rating) =>
        PLOT_INSET +
        ((RATING_RANGE.max - rating) / (RATING_RANGE.max - RATING_RANGE.min)) *
            (PLOT_HEIGHT - 2 * PLOT_INSET);

    return (
        <Row gap="xs" align="flex-start" accessible role="img" aria-label={label}>
            <Column align="flex-end" style={styles.ratingAxis}>
                {AXIS_RATINGS.map((rating) => (
                    <AppText key={rating} variant="caption" color="textMuted">
                        {rating}
                    </AppText>
                ))}
            </Column>
            <Column fill gap="xxs">
                <View style={styles.plot} onLayout={handleLayout}>
                    {size && (
                        <Canvas style={size}>
                            {bestBin && (
                                <RoundedRect
                                    x={getX(bestBin.minValue) - PLOT_INSET}
                                    y={0}
                                    width={
                                        getX(bestBin.maxValue) -
                                        getX(bestBin.minValue) +
                                        2 * PLOT_INSET
                                    }
                                    height={PLOT_HEIGHT}
                                    r={RADII.badge}
                                    color={colors.rating}
                                    opacity={0.1}
                                />
                            )}
                            {AXIS_RATINGS.map((rating) => (
                                <Rect
                                    key={rating}
                                    x={0}
                                    y={getY(rating)}
                                    width={size.width}
                                    height={0.75}
                                    color={colors.outline}
                                />
                            ))}
                            <Path
                                path={`M ${bins.map((bin) => `${getX(bin.value)} ${getY(bin.rating)}`).join(' L ')}`}
                                style="stroke"
                                strokeWidth={2}
                                strokeCap="round"
                                strokeJoin="round"
                                color={colors.rating}
                                opacity={0.7}
                            />
                            {points.map(({ id, value, rating }) => (
                                <Circle
                                    key={id}
                                    cx={getX(value)}
                                    cy={getY(rating)}
                                    r={4}
                                    color={
                                        rating >= MIN_BEST_RATING ? colors.rating : colors.textMuted
                                    }
                                    opacity={rating >= MIN_BEST_RATING ? 0.95 : 0.5}
                                />
                            ))}
                        </Canvas>
                    )}
                </View>
                <Row justify="space-between">
                    {[0, 0.5, 1].map((fraction) => (
                        <AppText key={fraction} variant="caption" color="textMuted">
                            {formatValue(minValue + fraction * valueRange)}
                        </AppText>
                    ))}
                </Row>
            </Column>
        </Row>
    );
};

const styles = StyleSheet.create({
    ratingAxis: { height: PLOT_HEIGHT, justifyContent: 'space-between' },
    plot: { height: PLOT_HEIGHT },
});
