import {
    formatHeightValue,
    formatPeriod,
    formatSpeedValue,
    getWindType,
    HEIGHT_UNITS,
    SPEED_UNITS,
} from '@swellback/domain';
import { StyleSheet } from 'react-native';
import { SPACING, WIND_COLOR_NAMES } from '../constants/theme.js';
import { useUnits } from '../context/AccountContext.js';
import { formatBearing } from '../utils/formatting.js';
import { convertToChartDatum } from '../utils/tideHeights.js';
import { AppText } from './AppText.jsx';
import { Tile } from './Card.jsx';
import { DirectionArrow } from './DirectionArrow.jsx';
import { Icon } from './Icon.jsx';
import { Column, Row } from './Layout.jsx';
import { Measurement } from './Measurement.jsx';
import { useIsNarrowScreen } from './screenSize.js';

const TIDE_TRENDS = {
    rising: { icon: 'trending-up', label: 'Rising' },
    falling: { icon: 'trending-down', label: 'Falling' },
    slack: { icon: 'remove', label: 'Slack' },
};

const Caption = ({ children }) => (
    <AppText variant="detail" color="textMuted">
        {children}
    </AppText>
);

const ConditionTile = ({ title, tag, value, unit, children }) => (
    <Tile style={styles.tile}>
        <Row wrap justify="space-between">
            <AppText role="heading" variant="overline" color="textMuted">
                {title}
            </AppText>
            {tag}
        </Row>
        <Measurement value={value} unit={unit} />
        <Row wrap style={styles.captionRow}>
            {children || <Caption>No data</Caption>}
        </Row>
    </Tile>
);

/** Every value of a snapshot. A missing value shows as a dash. */
export const ConditionTiles = ({ snapshot, spot }) => {
    const units = useUnits();
    const heightUnit = HEIGHT_UNITS[units.height].label;
    const { swellDirDeg, windDirDeg } = snapshot;
    const windType = windDirDeg !== null && getWindType(windDirDeg, spot.facingDeg);
    const tideTrend = TIDE_TRENDS[snapshot.tideTrend];
    const originPrefix = useIsNarrowScreen() ? '' : 'from ';
    const describeOrigin = (fromDeg) => originPrefix + formatBearing(fromDeg);

    return (
        <Column gap="s">
            <Row gap="s" align="stretch">
                <ConditionTile
                    title="Waves"
                    value={formatHeightValue(snapshot.waveHeightM, units)}
                    unit={heightUnit}
                >
                    <Caption>Open water</Caption>
                </ConditionTile>
                <ConditionTile
                    title={snapshot.isSwellEstimated ? 'Swell (est.)' : 'Swell'}
                    value={formatHeightValue(snapshot.swellHeightM, units)}
                    unit={`${heightUnit} at ${formatPeriod(snapshot.swellPeriodS)}`}
                >
                    {swellDirDeg !== null && (
                        <>
                            <DirectionArrow fromDeg={swellDirDeg} color="wave" />
                            <Caption>{describeOrigin(swellDirDeg)}</Caption>
                        </>
                    )}
                </ConditionTile>
            </Row>
            <Row gap="s" align="stretch">
                <ConditionTile
                    title="Wind"
                    value={formatSpeedValue(snapshot.windSpeedMs, units)}
                    unit={SPEED_UNITS[units.speed].label}
                    tag={
                        windType && (
                            <AppText variant="captionStrong" color={WIND_COLOR_NAMES[windType]}>
                                {windType}
                            </AppText>
                        )
                    }
                >
                    {windType && (
                        <>
                            <DirectionArrow
                                fromDeg={windDirDeg}
                                color={WIND_COLOR_NAMES[windType]}
                            />
                            <Caption>{describeOrigin(windDirDeg)}</Caption>
                        </>
                    )}
                </ConditionTile>
                <ConditionTile
                    title="Tide"
                    value={formatHeightValue(
                        convertToChartDatum(snapshot.tideHeightM, spot),
                        units,
                    )}
                    unit={heightUnit}
                >
                    <Icon name={tideTrend.icon} size="small" color="wave" />
                    <Caption>{tideTrend.label}</Caption>
                </ConditionTile>
            </Row>
        </Column>
    );
};

const styles = StyleSheet.create({
    tile: { flex: 1 },
    captionRow: { columnGap: SPACING.xs },
});
