import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../constants/theme.js';
import { useTheme } from '../context/ThemeContext.jsx';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';
import { PressableScale } from './PressableScale.jsx';
import { Spinner } from './Spinner.jsx';

const VARIANTS = {
    primary: { background: 'accent', foreground: 'onAccent' },
    secondary: { background: 'surfaceVariant', foreground: 'textPrimary' },
    destructive: { background: 'surfaceVariant', foreground: 'error' },
    inverse: { background: 'textPrimary', foreground: 'background' },
};

/** A busy button shows a spinner and ignores presses. */
export const Button = ({
    label,
    icon,
    variant = 'primary',
    isBusy = false,
    disabled,
    onPress,
    style,
}) => {
    const { colors } = useTheme();
    const { background, foreground } = VARIANTS[variant];
    return (
        <PressableScale
            label={label}
            aria-busy={isBusy}
            disabled={disabled}
            onPress={() => !isBusy && onPress()}
            style={[styles.button, { backgroundColor: colors[background] }, style]}
        >
            {isBusy && <Spinner color={foreground} />}
            {!isBusy && icon && <Icon name={icon} color={foreground} />}
            <AppText variant="button" color={foreground} align="center" style={styles.label}>
                {label}
            </AppText>
        </PressableScale>
    );
};

const styles = StyleSheet.create({
    button: {
        minHeight: 50,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.s,
        paddingHorizontal: SPACING.l,
        paddingVertical: SPACING.s,
        borderRadius: RADII.card,
    },
    label: { flexShrink: 1 },
});
