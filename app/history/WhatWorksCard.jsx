import { formatHeight, formatPeriod, formatSpeed, isReadySession } from '@swellback/domain';
import uniq from 'lodash/uniq.js';
import { useMemo, useState } from 'react';
import { AppText } from '../../components/AppText.jsx';
import { Card } from '../../components/Card.jsx';
import { InlineMessage } from '../../components/InlineMessage.jsx';
import { SegmentedControl } from '../../components/SegmentedControl.jsx';
import { useAccountState, useUnits } from '../../context/AccountContext.js';
import { selectSpotSessions } from '../../store/selectors.js';
import { formatCount } from '../../utils/formatting.js';
import { convertToChartDatum } from '../../utils/tideHeights.js';
import { getRatingUnlockText } from '../forecast/ratingUnlockText.js';
import { RatingChart } from './RatingChart.jsx';
import { computeRatingTrend } from './ratingTrend.js';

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

/** A spot's ratings against one chosen factor. */
export const WhatWorksCard = ({ spot }) => {
    const units = useUnits();
    const sessions = useAccountState((state) => selectSpotSessions(state, spot.id));
    const [factorName, setFactorName] = useState('waves');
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
    if (unlockText) {
        return (
            <Card title="What works here">
                <InlineMessage
                    icon="analytics-outline"
                    message={`${unlockText} to see what drives your ratings.`}
                />
            </Card>
        );
    }
    const formatValue = (value) => factor.formatValue(value, units);
    const trend = computeRatingTrend(points);
    return (
        <Card title="What works here" detail={`Last ${formatCount(points.length, 'session')}`}>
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
