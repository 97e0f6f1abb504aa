import { AppText } from './AppText.jsx';

/** A large value followed by its small unit. */
export const Measurement = ({ value, unit }) => (
    <AppText variant="value">
        {value}
        <AppText variant="detail" color="textMuted">{` ${unit}`}</AppText>
    </AppText>
);
