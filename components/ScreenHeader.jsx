import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme.js';
import { AppText } from './AppText.jsx';
import { IconButton } from './IconButton.jsx';
import { Column, Row } from './Layout.jsx';
import { useCloseScreen } from './useCloseScreen.js';

const MAX_LARGE_TITLE_LENGTH = 20;

const getPushedTitleVariant = (title) =>
    title.length > MAX_LARGE_TITLE_LENGTH ? 'cardTitle' : 'title';

const BackButton = ({ icon }) => <IconButton icon={icon} label="Back" onPress={useCloseScreen()} />;

/** A pushed screen's header has a back button. `action` holds an IconButton's props. */
export const ScreenHeader = ({ overline, title, isPushed, backIcon = 'chevron-back', action }) => (
    <Row gap="m" style={styles.header}>
        {isPushed && <BackButton icon={backIcon} />}
        <Column fill>
            {overline && (
                <AppText variant="overline" color="textMuted" numberOfLines={2}>
                    {overline}
                </AppText>
            )}
            <AppText
                role="heading"
                variant={isPushed ? getPushedTitleVariant(title) : 'screenTitle'}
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
