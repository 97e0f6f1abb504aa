import { useEffect, useImperativeHandle, useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import ActionSheet, { ScrollView } from 'react-native-actions-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '../constants/theme.js';
import { useStyles, useTheme } from '../context/ThemeContext.jsx';
import { useBottomMargin } from './Screen.jsx';
import { useCloseOnBlur } from './useCloseOnBlur.js';

/** The strip of backdrop that stays tappable above the tallest sheet. */
const MIN_BACKDROP_HEIGHT = 72;

/** Opens when mounted. `ref.current.hideSheet()` animates it away, then calls `onClose`. */
export const BottomSheet = ({ ref, onClose, children }) => {
    const sheetRef = useRef(null);
    const { colors } = useTheme();
    const styles = useStyles(createStyles);
    const maxHeight = useWindowDimensions().height - useSafeAreaInsets().top - MIN_BACKDROP_HEIGHT;

    useImperativeHandle(ref, () => ({ hideSheet: () => sheetRef.current.hide() }));
    useCloseOnBlur(onClose);
    useEffect(() => {
        sheetRef.current.show();
    }, []);

    return (
        <ActionSheet
            ref={sheetRef}
            gestureEnabled
            useBottomSafeAreaPadding={false}
            overlayColor={colors.scrim}
            defaultOverlayOpacity={1}
            backdropProps={{ role: 'button', 'aria-label': 'Close' }}
            containerStyle={styles.sheet}
            indicatorStyle={styles.handle}
            onClose={() => onClose()}
        >
            <ScrollView
                style={{ maxHeight }}
                contentContainerStyle={[styles.content, { paddingBottom: useBottomMargin() }]}
                showsVerticalScrollIndicator={false}
            >
                {children}
            </ScrollView>
        </ActionSheet>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        sheet: {
            borderTopLeftRadius: RADII.sheet,
            borderTopRightRadius: RADII.sheet,
            backgroundColor: colors.surface,
        },
        handle: { width: 36, height: 5, marginTop: SPACING.s, backgroundColor: colors.outline },
        content: { gap: SPACING.s, paddingHorizontal: SPACING.l, paddingTop: SPACING.s },
    });
