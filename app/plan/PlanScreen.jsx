import { FREE_ALERT_LIMIT, FREE_SPOT_LIMIT } from '@swellback/domain';
import { useState } from 'react';
import { Banner } from '../../components/Banner.jsx';
import { Button } from '../../components/Button.jsx';
import { InlineMessage } from '../../components/InlineMessage.jsx';
import { Screen, ScreenFooter, ScreenScrollView } from '../../components/Screen.jsx';
import { ScreenHeader } from '../../components/ScreenHeader.jsx';
import { useAsyncAction } from '../../components/useAsyncAction.js';
import { useCloseScreen } from '../../components/useCloseScreen.js';
import { useAccountActions, useAccountState } from '../../context/AccountContext.js';
import { selectHasPremium } from '../../store/selectors.js';
import { OverLimitBanner } from './OverLimitBanner.jsx';
import { PremiumCard } from './PremiumCard.jsx';
import { UsageCard } from './UsageCard.jsx';
import { useOffer } from './useOffer.js';

const LIMIT_MESSAGES = {
    spots: `The free plan has room for ${FREE_SPOT_LIMIT} spots`,
    alerts: `The free plan has alerts for ${FREE_ALERT_LIMIT} spot`,
};

const OUTCOME_MESSAGES = {
    purchased: { tone: 'success', message: 'Welcome to Premium.' },
    restored: { tone: 'success', message: 'Your Premium plan is restored.' },
    cancelled: { message: 'Purchase cancelled. You haven’t been charged.' },
    nothingToRestore: { message: 'No active purchase to restore.' },
    unconfirmed: {
        tone: 'warning',
        message: 'We couldn’t confirm your purchase yet. Tap Restore purchases in a moment.',
    },
};

/** Optional route parameter: the `limit` that led here, 'spots' or 'alerts'. */
export const PlanScreen = ({ route }) => {
    const closeScreen = useCloseScreen();
    const { purchasePremium, restorePurchases } = useAccountActions();
    const isPremium = useAccountState(selectHasPremium);
    const offerState = useOffer();
    const [attempt, setAttempt] = useState({ kind: null, outcome: null });
    const limitMessage = !isPremium && LIMIT_MESSAGES[route.params?.limit];

    const { runAction, isBusy, errorMessage } = useAsyncAction(async (kind) => {
        setAttempt({ kind, outcome: null });
        setAttempt({
            kind,
            outcome: await (kind === 'purchase' ? purchasePremium() : restorePurchases()),
        });
    });

    return (
        <Screen>
            <ScreenHeader
                overline={isPremium ? 'You’re on Premium' : 'You’re on the free plan'}
                title="Plan"
                isPushed
            />
            <ScreenScrollView hasFooter>
                {limitMessage && <Banner tone="warning" title={limitMessage} />}
                <OverLimitBanner />
                <PremiumCard isPremium={isPremium} offerState={offerState} />
                <UsageCard isPremium={isPremium} />
            </ScreenScrollView>
            <ScreenFooter>
                <InlineMessage {...OUTCOME_MESSAGES[attempt.outcome]} />
                <InlineMessage tone="error" message={errorMessage} />
                {isPremium && attempt.outcome && <Button label="Continue" onPress={closeScreen} />}
                {!isPremium && offerState.status === 'failed' && (
                    <Button label="Try again" onPress={offerState.loadOffer} />
                )}
                {!isPremium && offerState.offer && (
                    <Button
                        label="Get Premium"
                        isBusy={isBusy && attempt.kind === 'purchase'}
                        onPress={() => runAction('purchase')}
                    />
                )}
                <Button
                    label="Restore purchases"
                    variant="secondary"
                    isBusy={isBusy && attempt.kind === 'restore'}
                    onPress={() => runAction('restore')}
                />
            </ScreenFooter>
        </Screen>
    );
};
