import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme.js';
import { AppText } from './AppText.jsx';
import { IconButton } from './IconButton.jsx';
import { Column, Row } from './Layout.jsx';

const MAX_LARGE_TITLE_LENGTH = 20;

const getPushedTitleVariant = (title) =>
    title.length > MAX_LARGE_TITLE_LENGTH ? 'cardTitle' : 'title';

/** With `onBack` it is the header of a pushed screen. `action` holds an IconButton's props. */
export const ScreenHeader = ({ overline, title, onBack, backIcon = 'chevron-back', action }) => (
    <Row gap="m" style={styles.header}>
        {onBack && <IconButton icon={backIcon} label="Back" onPress={onBack} />}
        <Column fill>
            {overline && (
                <AppText variant="overline" color="textMuted" numberOfLines={2}>
                    {overline}
                </AppText>
            )}
            <AppText
                role="heading"
                variant={onBack ? getPushedTitleVariant(title) : 'screenTitle'}
                numberOfLines={2}
            >
                {title}
            </AppText>
        </Column>
        {action && <IconButton {...action} />}
    </Row>
);

const styles = StyleSheet.create({
    header: { paddingHorizontal: SPACING.l, paddingVertical: SPACING.s },
});
