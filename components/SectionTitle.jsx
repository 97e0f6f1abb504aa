import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme.js';
import { AppText } from './AppText.jsx';
import { Row } from './Layout.jsx';

export const SectionTitle = ({ title, detail, color = 'textMuted' }) => (
    <Row gap="s" justify="space-between" style={styles.row}>
        <AppText role="heading" variant="overline" color={color} style={styles.title}>
            {title}
        </AppText>
        {detail && (
            <AppText variant="detail" color="textMuted">
                {detail}
            </AppText>
        )}
    </Row>
);

const styles = StyleSheet.create({
    row: { marginTop: SPACING.s, paddingHorizontal: SPACING.xxs },
    title: { flexShrink: 1 },
});
