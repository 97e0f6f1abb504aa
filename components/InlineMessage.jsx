import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme.js';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';
import { Row } from './Layout.jsx';

export const TONES = {
    neutral: { color: 'textMuted', icon: 'information-circle' },
    success: { color: 'success', icon: 'checkmark-circle' },
    warning: { color: 'warning', icon: 'information-circle' },
    error: { color: 'error', icon: 'alert-circle' },
};

/** A line of feedback beside the control that it concerns. Renders nothing without `message`. */
export const InlineMessage = ({ message, tone = 'neutral', icon = TONES[tone].icon }) => {
    useEffect(() => {
        if (message && tone === 'error') {
            AccessibilityInfo.announceForAccessibility(message);
        }
    }, [message, tone]);

    if (!message) {
        return null;
    }
    const { color } = TONES[tone];
    return (
        <Row gap="xs" align="flex-start" role={tone === 'error' ? 'alert' : undefined}>
            <Icon name={icon} size="small" color={color} style={styles.icon} />
            <AppText variant="detail" color={color} style={styles.message}>
                {message}
            </AppText>
        </Row>
    );
};

const styles = StyleSheet.create({
    icon: { marginTop: SPACING.xxs },
    message: { flexShrink: 1 },
});
