import { Modal, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '../constants/theme.js';
import { useStyles } from '../context/ThemeContext.jsx';
import { AppText } from './AppText.jsx';
import { Button } from './Button.jsx';
import { InlineMessage } from './InlineMessage.jsx';
import { Column } from './Layout.jsx';
import { useCloseOnBlur } from './useCloseOnBlur.js';

/** A themed confirmation, open for as long as it is mounted. */
export const Dialog = ({
    title,
    message,
    errorMessage,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive = false,
    isBusy = false,
    canConfirm = true,
    onConfirm,
    onCancel,
    children,
}) => {
    const styles = useStyles(createStyles);
    const { top } = useSafeAreaInsets();
    useCloseOnBlur(onCancel);

    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            // A native dismissal animation would overlap the navigation that often follows.
            animationType="none"
            onRequestClose={() => !isBusy && onCancel()}
        >
            <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: top }]}>
                <ScrollView
                    contentContainerStyle={styles.scrollContent}
                    keyboardShouldPersistTaps="handled"
                    bounces={false}
                >
                    <Column gap="l" style={styles.dialog}>
                        <Column gap="s">
                            <AppText role="heading" variant="title">
                                {title}
                            </AppText>
                            {message && <AppText color="textMuted">{message}</AppText>}
                        </Column>
                        {children}
                        <InlineMessage tone="error" message={errorMessage} />
                        <Column gap="s">
                            <Button
                                label={confirmLabel}
                                variant={isDestructive ? 'destructive' : 'primary'}
                                isBusy={isBusy}
                                disabled={!canConfirm}
                                onPress={onConfirm}
                            />
                            <Button
                                label={cancelLabel}
                                variant="secondary"
                                disabled={isBusy}
                                onPress={onCancel}
                            />
                        </Column>
                    </Column>
                </ScrollView>
            </KeyboardAvoidingView>
        </Modal>
    );
};

const createStyles = ({ colors, shadows }) =>
    StyleSheet.create({
        scrim: { flex: 1, backgroundColor: colors.scrim },
        scrollContent: {
            flexGrow: 1,
            alignItems: 'center',
            justifyContent: 'center',
            padding: SPACING.l,
        },
        dialog: {
            width: '100%',
            maxWidth: 344,
            padding: SPACING.xl - SPACING.xs,
            borderRadius: RADII.sheet,
            backgroundColor: colors.surface,
            boxShadow: shadows.floating,
        },
    });
