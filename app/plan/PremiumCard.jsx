import { formatLocalDate, getLocalDateTime } from '@swellback/domain';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.jsx';
import { Card } from '../../components/Card.jsx';
import { FeatureList } from '../../components/FeatureList.jsx';
import { Column } from '../../components/Layout.jsx';
import { Measurement } from '../../components/Measurement.jsx';
import { useIsShortScreen } from '../../components/screenSize.js';
import { SkeletonLine } from '../../components/Skeleton.jsx';
import { SwellLines } from '../../components/SwellLines.jsx';
import { SPACING, TEXT_STYLES } from '../../constants/theme.js';
import { useAccountState } from '../../context/AccountContext.js';

const FEATURES = [
    { icon: 'location', text: 'As many spots as you surf' },
    { icon: 'notifications', text: 'Alerts for every one of them' },
    { icon: 'shield-checkmark', text: 'Cancel any time, keep your log' },
];

const Illustration = () => !useIsShortScreen() && <SwellLines style={styles.illustration} />;

const ExpiryLine = () => {
    const expiryDate = useAccountState(
        ({ user, locale }) => getLocalDateTime(user.planExpiresAt, locale.timezone).date,
    );
    return (
        <AppText variant="bodyStrong">
            Active until {formatLocalDate(expiryDate, 'd MMMM yyyy')}
        </AppText>
    );
};

const OfferLine = ({ offerState: { status, offer } }) => {
    if (status === 'loading') {
        return <SkeletonLine width="45%" height={TEXT_STYLES.value.lineHeight} />;
    }
    if (offer) {
        return (
            <Measurement value={offer.price} unit={`per ${offer.period}, renews automatically`} />
        );
    }
    return (
        <AppText variant="bodyStrong">
            {status === 'failed'
                ? 'Couldn’t get the price from the store'
                : 'Premium isn’t on sale yet'}
        </AppText>
    );
};

export const PremiumCard = ({ isPremium, offerState }) => (
    <Card style={styles.card}>
        <Illustration />
        <Column gap="xs">
            <AppText variant="overline" color="accent">
                Swellback Premium
            </AppText>
            <AppText variant="headline">
                {isPremium ? 'Every spot is covered' : 'Watch the whole coast'}
            </AppText>
        </Column>
        <FeatureList features={FEATURES} />
        {isPremium ? <ExpiryLine /> : <OfferLine offerState={offerState} />}
    </Card>
);

const styles = StyleSheet.create({
    card: { flexGrow: 1, gap: SPACING.l, padding: SPACING.l },
    illustration: { flexGrow: 1, minHeight: 96, margin: -SPACING.l, marginBottom: 0 },
});
