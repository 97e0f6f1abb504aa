import uniqBy from 'lodash/uniqBy.js';
import { PRIVACY_POLICY } from './privacyPolicy.js';

const SCORE_ARTICLE = {
    overline: 'From 0 to 100',
    title: 'How the score works',
    sections: [
        {
            heading: 'Match score',
            text: 'Each forecast hour is compared with your sessions rated 8 or more at that spot, on six things: wave height, swell period, swell direction, wind speed, wind direction and tide. Wave height counts most. The best comparison is the hour’s score, and 75 or more is a match.',
        },
        {
            heading: 'Higher ratings count for more',
            text: 'An exact copy of a 10 scores 100, of a 9 scores 93 and of an 8 scores 87. Until a spot has an 8, its three top-rated sessions stand in. They score up to 80 and never send an alert.',
        },
        {
            heading: 'Your predicted rating',
            text: 'From five sessions at a spot, Swellback also predicts the rating you’d give each hour, learning from the bad days as well as the good. It shows a dash for conditions unlike anything you’ve logged.',
        },
        {
            heading: 'Reading the numbers',
            text: 'Wave height is the height in open water, not at the break. The period is a mean period, so it reads about 8 s where surf sites show a peak period of 10 or 11 s. Arrows point where the swell or wind is going. Tide heights are above chart datum and aren’t for navigation.',
        },
    ],
};

const DATA_CREDITS = [
    { heading: 'Weather data', text: 'Provided by Open-Meteo.com under CC BY 4.0.' },
    {
        heading: 'Waves and swell',
        text: 'Météo-France’s MFWAM model, using E.U. Copernicus Marine Service information. Before October 2021, ERA5 from the Copernicus Climate Change Service.',
    },
    {
        heading: 'Wind',
        text: 'The IFS model of the European Centre for Medium-Range Weather Forecasts (ECMWF).',
    },
    {
        heading: 'Places',
        text: 'Towns from GeoNames under CC BY 4.0. The positions of surf breaks are approximate.',
    },
];

/** Returns the articles by name. The credits name each spot's tide source. */
export function buildArticles(spots) {
    const tideModels = uniqBy(
        spots.map((spot) => spot.tideModel),
        'name',
    );
    const tideCredits = tideModels.map(({ name, attribution }) => ({
        heading: `Tides: ${name}`,
        text: attribution,
        textVariant: 'caption',
    }));
    return {
        score: SCORE_ARTICLE,
        credits: {
            overline: 'One source for everything',
            title: 'Data credits',
            sections: [...DATA_CREDITS, ...tideCredits],
        },
        privacy: PRIVACY_POLICY,
    };
}
