import { formatHeight, formatPeriod, formatSpeed } from '@swellback/domain';

/** Directions closer than this are presented as the same. */
const ANGLE_RESOLUTION_DEG = 5;

const formatAngle = (angleDeg) => `${angleDeg < ANGLE_RESOLUTION_DEG ? 0 : Math.round(angleDeg)}°`;

const TERMS = {
    waveHeight: {
        label: 'Wave height',
        formatAmount: formatHeight,
        above: 'bigger',
        below: 'smaller',
    },
    swellPeriod: {
        label: 'Swell period',
        formatAmount: formatPeriod,
        above: 'longer',
        below: 'shorter',
    },
    swellDirection: { label: 'Swell direction', formatAmount: formatAngle, above: 'apart' },
    windSpeed: {
        label: 'Wind speed',
        formatAmount: formatSpeed,
        above: 'stronger',
        below: 'lighter',
    },
    windDirection: { label: 'Wind direction', formatAmount: formatAngle, above: 'apart' },
    tideHeight: { label: 'Tide', formatAmount: formatHeight, above: 'higher', below: 'lower' },
};

/** Puts a term of explainSimilarity into words: `{ label: 'Tide', text: '0.2 m lower' }`. */
export function describeDifference({ term, difference }, units) {
    const { label, formatAmount, above, below } = TERMS[term];
    const amount = formatAmount(Math.abs(difference), units);
    const isSame = parseFloat(amount) === 0;
    return { label, text: isSame ? 'Same' : `${amount} ${difference > 0 ? above : below}` };
}
