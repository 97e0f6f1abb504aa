import { formatRatingRange } from '@swellback/domain';
import { AppText } from '../../components/AppText.jsx';
import { Icon } from '../../components/Icon.jsx';
import { InlineMessage } from '../../components/InlineMessage.jsx';
import { Row } from '../../components/Layout.jsx';
import { useAccountState } from '../../context/AccountContext.js';
import { getRatingUnlockText } from './ratingUnlockText.js';

export const PredictedRating = ({ spotId, sessions, prediction }) => {
    const hasModel = useAccountState((state) => Boolean(state.ratingModelsBySpotId[spotId]));
    const unlockText = getRatingUnlockText(sessions);

    if (unlockText) {
        return (
            <InlineMessage
                icon="star-outline"
                message={`${unlockText} here to see your likely rating`}
            />
        );
    }
    if (!prediction) {
        const message = hasModel
            ? 'Likely rating unknown: you haven’t logged a day like this'
            : 'Working out your likely rating…';
        return <InlineMessage icon="star-outline" message={message} />;
    }
    return (
        <Row gap="xs">
            <Icon name="star" size="small" color="rating" />
            <AppText variant="detailStrong" color="rating">
                You’d likely rate this {formatRatingRange(prediction)}
            </AppText>
        </Row>
    );
};
