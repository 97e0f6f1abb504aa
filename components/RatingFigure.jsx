import { AppText } from './AppText.jsx';
import { Row } from './Layout.jsx';

/** A large '9 / 10'; `rating` is null while unset. */
export const RatingFigure = ({ rating }) => (
    <Row
        gap="xs"
        align="baseline"
        accessible
        aria-label={rating ? `Rated ${rating} out of 10` : 'Not rated'}
    >
        <AppText variant="display" color={rating ? 'rating' : 'textMuted'}>
            {rating ?? '?'}
        </AppText>
        <AppText variant="cardTitle" color="textMuted">
            / 10
        </AppText>
    </Row>
);
