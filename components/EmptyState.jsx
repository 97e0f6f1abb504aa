import { StyleSheet, View } from 'react-native';
import { applyOpacity, RADII, SPACING } from '../constants/theme.js';
import { useStyles } from '../context/ThemeContext.jsx';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';
import { Column } from './Layout.jsx';
import { useIsShortScreen } from './screenSize.js';

/** A picture, a sentence and, as `children`, the buttons that lead on. */
export const EmptyState = ({ icon, title, message, children }) => {
    const styles = useStyles(createStyles);
    const ringStyle = [styles.ring, { padding: useIsShortScreen() ? SPACING.xs : SPACING.m }];
    return (
        <Column gap="l" align="center" style={styles.container}>
            <View style={[ringStyle, styles.outerRing]}>
                <View style={ringStyle}>
                    <View style={styles.disc}>
                        <Icon name={icon} size="illustration" color="accent" />
                    </View>
                </View>
            </View>
            <Column gap="s" style={styles.block}>
                <AppText role="heading" variant="title" align="center">
                    {title}
                </AppText>
                <AppText color="textMuted" align="center">
                    {message}
                </AppText>
            </Column>
            <Column gap="s" style={styles.block}>
                {children}
            </Column>
        </Column>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        container: { flexGrow: 1, justifyContent: 'center', padding: SPACING.s },
        ring: {
            borderWidth: 1.5,
            borderRadius: RADII.pill,
            borderColor: applyOpacity(colors.accent, 0.28),
        },
        outerRing: { borderColor: applyOpacity(colors.accent, 0.12) },
        disc: {
            width: 72,
            height: 72,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: RADII.pill,
            backgroundColor: applyOpacity(colors.accent, 0.16),
        },
        block: { width: '100%', maxWidth: 300 },
    });
