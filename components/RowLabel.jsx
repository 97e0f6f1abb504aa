import { AppText } from './AppText.jsx';
import { Column } from './Layout.jsx';

/** A title and an optional detail line that fill the remaining width of a row. */
export const RowLabel = ({ title, detail }) => (
    <Column fill>
        <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
        </AppText>
        {detail && (
            <AppText variant="detail" color="textMuted">
                {detail}
            </AppText>
        )}
    </Column>
);
