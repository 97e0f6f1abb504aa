import { formatHeight, formatPeriod, formatSpeed, isReadySession } from '@swellback/domain';
import uniq from 'lodash/uniq.js';
import { useMemo, useState } from 'react';
import { AppText } from '../../components/AppText.jsx';
import { Card } from '../../components/Card.jsx';
import { Icon } from '../../components/Icon.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { SegmentedControl } from '../../components/SegmentedControl.jsx';
import { useAccountState, useUnits } from '../../context/AccountContext.js';
import { selectSpotSessions } from '../../store/selectors.js';
import { formatCount } from '../../utils/formatting.js';
import { convertToChartDatum } from '../../utils/tideHeights.js';
import { getRatingUnlockText } from '../forecast/ratingUnlockText.js';
import { RatingChart } from './RatingChart.jsx';
import { computeRatingTrend } from './ratingTrend.js';

const TITLE = 'What works here';
const MAX_POINT_COUNT = 150;

const FACTORS = {
    waves: {
        label: 'Waves',
        getValue: (snapshot) => snapshot.waveHeightM,
        formatValue: formatHeight,
    },
    period: {
        label: 'Period',
        getValue: (snapshot) => snapshot.swellPeriodS,
        formatValue: formatPeriod,
    },
    wind: { label: 'Wind', getValue: (snapshot) => snapshot.windSpeedMs, formatValue: formatSpeed },
    tide: {
        label: 'Tide',
        getValue: (snapshot, spot) => convertToChartDatum(snapshot.tideHeightM, spot),
        formatValue: formatHeight,
    },
};

const FACTOR_OPTIONS = Object.entries(FACTORS).map(([value, { label }]) => ({ value, label }));

function describeTrend({ bestBin }, formatValue) {
    if (!bestBin) {
        return 'No clear pattern yet';
    }
    const valueRange = uniq([bestBin.minValue, bestBin.maxValue].map(formatValue)).join(' to ');
    return `Best at ${valueRange}, averaging ${bestBin.rating.toFixed(1)}`;
}

/** A spot's ratings against one chosen factor. It starts as one row, to keep sessions in view. */
export const WhatWorksCard = ({ spot }) => {
    const units = useUnits();
    const sessions = useAccountState((state) => selectSpotSessions(state, spot.id));
    const [factorName, setFactorName] = useState('waves');
    const [isExpanded, setIsExpanded] = useState(false);
    const factor = FACTORS[factorName];
    const points = useMemo(
        () =>
            sessions
                .filter(isReadySession)
                .slice(0, MAX_POINT_COUNT)
                .map(({ id, rating, snapshot }) => ({
                    id,
                    rating,
                    value: factor.getValue(snapshot, spot),
                })),
        [sessions, factor, spot],
    );

    const unlockText = getRatingUnlockText(sessions);
    const icon = <Icon name="analytics" size="large" color="rating" />;
    if (unlockText) {
        return <ListRow title={TITLE} detail={`${unlockText} to find out`} leading={icon} />;
    }
    const formatValue = (value) => factor.formatValue(value, units);
    const trend = computeRatingTrend(points);
    if (!isExpanded) {
        return (
            <ListRow
                title={TITLE}
                detail={describeTrend(trend, formatValue)}
                leading={icon}
                onPress={() => setIsExpanded(true)}
            />
        );
    }
    return (
        <Card title={TITLE} detail={`Last ${formatCount(points.length, 'session')}`}>
            <AppText variant="bodyStrong">{describeTrend(trend, formatValue)}</AppText>
            <RatingChart
                label={`Ratings against ${factor.label.toLowerCase()}`}
                points={points}
                trend={trend}
                formatValue={formatValue}
            />
            <SegmentedControl
                label="Factor"
                options={FACTOR_OPTIONS}
                selectedValue={factorName}
                onSelect={setFactorName}
            />
        </Card>
    );
};
