import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { BestConditionsCard } from './BestConditionsCard.jsx';
import { WhatWorksCard } from './WhatWorksCard.jsx';

const CARD_GAP = SPACING.s;

/** One spot's best conditions and chart or, for several spots, a pageable card for each. */
export const SpotInsights = ({ spots, onSelectSpot }) => {
    const cardWidth = useWindowDimensions().width - 2 * SPACING.l - SPACING.m;

    if (spots.length === 1) {
        return (
            <>
                <BestConditionsCard spot={spots[0]} title="Your best conditions" />
                <WhatWorksCard spot={spots[0]} />
            </>
        );
    }
    return (
        <ScrollView
            horizontal
            snapToInterval={cardWidth + CARD_GAP}
            decelerationRate="fast"
            showsHorizontalScrollIndicator={false}
            style={styles.pager}
            contentContainerStyle={styles.cards}
        >
            {spots.map((spot) => (
                <BestConditionsCard
                    key={spot.id}
                    spot={spot}
                    title={`Best at ${spot.name}`}
                    onPress={() => onSelectSpot(spot.id)}
                    style={{ width: cardWidth }}
                />
            ))}
        </ScrollView>
    );
};

const styles = StyleSheet.create({
    // The vertical padding leaves room for the cards' shadows.
    pager: { flexGrow: 0, marginHorizontal: -SPACING.l, marginVertical: -SPACING.s },
    cards: { gap: CARD_GAP, paddingHorizontal: SPACING.l, paddingVertical: SPACING.s },
});
