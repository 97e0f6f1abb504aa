import {
    computeBestConditions,
    formatHeightValue,
    formatPeriodValue,
    formatSpeedValue,
    getCompassPoint,
    getWindType,
    HEIGHT_UNITS,
    SPEED_UNITS,
} from '@swellback/domain';

import upperFirst from 'lodash/upperFirst.js';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.jsx';
import { Card, Tile } from '../../components/Card.jsx';
import { InlineMessage } from '../../components/InlineMessage.jsx';
import { Row } from '../../components/Layout.jsx';
import { Measurement } from '../../components/Measurement.jsx';
import { useIsNarrowScreen } from '../../components/screenSize.js';
import { SPACING } from '../../constants/theme.js';
import { useAccountState, useUnits } from '../../context/AccountContext.js';
import { selectSpotSessions } from '../../store/selectors.js';
import { memoizeByIdentity } from '../../utils/memoizeByIdentity.js';
import { convertToChartDatum } from '../../utils/tideHeights.js';

const getBestConditions = memoizeByIdentity(computeBestConditions);

function describeMedians(conditions, spot, units) {
    const heightUnit = HEIGHT_UNITS[units.height].label;
    return [
        {
            value: formatHeightValue(conditions.waveHeightM, units),
            unit: heightUnit,
            caption: 'Waves',
        },
        {
            value: formatPeriodValue(conditions.swellPeriodS),
            unit: 's',
            caption: `${getCompassPoint(conditions.swellDirDeg)} swell`,
        },
        {
            value: formatSpeedValue(conditions.windSpeedMs, units),
            unit: SPEED_UNITS[units.speed].label,
            caption: upperFirst(getWindType(conditions.windDirDeg, spot.facingDeg)),
        },
        {
            value: formatHeightValue(convertToChartDatum(conditions.tideHeightM, spot), units),
            unit: heightUnit,
            caption: 'Tide',
        },
    ];
}

/** The median conditions of a spot's sessions rated 8 or more. */
export const BestConditionsCard = ({ spot, title, onPress, style }) => {
    const units = useUnits();
    const isNarrowScreen = useIsNarrowScreen();
    const conditions = useAccountState((state) =>
        getBestConditions(selectSpotSessions(state, spot.id)),
    );
    const medians = conditions ? describeMedians(conditions, spot, units) : [];

    return (
        <Card
            title={title}
            detail={conditions && `${conditions.sessionCount} rated 8+`}
            label={[
                title,
                ...medians.map(({ value, unit, caption }) => `${caption} ${value} ${unit}`),
            ].join(', ')}
            onPress={onPress}
            style={style}
        >
            {conditions ? (
                <Row wrap align="stretch" style={styles.tiles}>
                    {medians.map(({ value, unit, caption }) => (
                        <Tile
                            key={caption}
                            style={[styles.tile, isNarrowScreen && styles.halfWidthTile]}
                        >
                            <Measurement value={value} unit={unit} />
                            <AppText variant="caption" color="textMuted">
                                {caption}
                            </AppText>
                        </Tile>
                    ))}
                </Row>
            ) : (
                <InlineMessage
                    icon="star-outline"
                    message="Rate a session 8 or more to see what works here."
                />
            )}
        </Card>
    );
};

const styles = StyleSheet.create({
    tiles: { gap: SPACING.xs + SPACING.xxs },
    tile: {
        flexGrow: 1,
        paddingHorizontal: SPACING.s,
        paddingVertical: SPACING.s,
        minWidth: '21%',
    },
    halfWidthTile: { flexBasis: '40%' },
});
