import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../constants/theme.js';
import { useStyles } from '../context/ThemeContext.jsx';

export const Screen = ({ children }) => {
    const styles = useStyles(createStyles);
    const { top } = useSafeAreaInsets();
    return (
        <View style={[styles.screen, { paddingTop: Math.max(top, SPACING.m) }]}>{children}</View>
    );
};

/** Returns the distance that keeps content clear of the home indicator or the navigation bar. */
export function useBottomMargin() {
    return Math.max(useSafeAreaInsets().bottom + SPACING.xs, SPACING.m);
}

/** Returns the content style of a scrolling screen, whose end clears the tab bar or home bar. */
export function useScrollContentStyle({ hasFooter = false, extraBottomPadding = 0 } = {}) {
    const styles = useStyles(createStyles);
    const bottomMargin = useBottomMargin();
    const coveredHeight = useContext(BottomTabBarHeightContext) ?? bottomMargin;
    const paddingBottom = hasFooter ? SPACING.xs : coveredHeight + SPACING.m + extraBottomPadding;
    return [styles.content, { paddingBottom }];
}

export const ScreenScrollView = ({ hasFooter, extraBottomPadding, ...scrollViewProps }) => (
    <ScrollView
        contentContainerStyle={useScrollContentStyle({ hasFooter, extraBottomPadding })}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        {...scrollViewProps}
    />
);

/** Holds a screen's main actions below its scrolling content. */
export const ScreenFooter = ({ children }) => {
    const styles = useStyles(createStyles);
    return <View style={[styles.footer, { paddingBottom: useBottomMargin() }]}>{children}</View>;
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        screen: { flex: 1, backgroundColor: colors.background },
        content: {
            flexGrow: 1,
            gap: SPACING.m - SPACING.xxs,
            paddingHorizontal: SPACING.l,
            paddingTop: SPACING.xxs,
        },
        footer: {
            gap: SPACING.s,
            paddingHorizontal: SPACING.l,
            paddingTop: SPACING.s,
            backgroundColor: colors.background,
        },
    });
