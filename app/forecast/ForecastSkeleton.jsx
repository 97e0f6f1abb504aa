import { FORECAST_DAY_COUNT } from '@swellback/domain';
import range from 'lodash/range.js';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card.jsx';
import { Column, Row } from '../../components/Layout.jsx';
import { SkeletonLine } from '../../components/Skeleton.jsx';
import { SPACING } from '../../constants/theme.js';
import { TIMELINE_HEIGHT } from './timeline/layout.js';

const COLUMN_COUNT = 9;
const CELL_HEIGHTS = [28, 56, 52, 60, 72];

/** The outline of ForecastWeek while a first forecast loads. */
export const ForecastSkeleton = ({ label }) => (
    <Column gap="m" accessible role="progressbar" aria-label={label}>
        <SkeletonLine width="75%" />
        <Row gap="xs">
            {range(FORECAST_DAY_COUNT).map((dayIndex) => (
                <Card key={dayIndex} style={styles.day} />
            ))}
        </Row>
        <Card style={styles.timeline}>
            {CELL_HEIGHTS.map((height) => (
                <Column key={height} gap="s">
                    <SkeletonLine width="25%" />
                    <Row justify="space-between">
                        {range(COLUMN_COUNT).map((columnIndex) => (
                            <SkeletonLine key={columnIndex} width="10%" height={height} />
                        ))}
                    </Row>
                </Column>
            ))}
        </Card>
    </Column>
);

const styles = StyleSheet.create({
    day: { flex: 1, height: 70 },
    timeline: { height: TIMELINE_HEIGHT + SPACING.xxl, justifyContent: 'space-between' },
});
