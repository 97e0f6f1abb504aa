import { reverseBearing } from '@swellback/domain';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.jsx';
import { Button } from '../../components/Button.jsx';
import { InlineMessage } from '../../components/InlineMessage.jsx';
import { Column, Row } from '../../components/Layout.jsx';
import { useBottomMargin } from '../../components/Screen.jsx';
import { TextField } from '../../components/TextField.jsx';
import { applyOpacity, RADII, SPACING } from '../../constants/theme.js';
import { useStyles } from '../../context/ThemeContext.jsx';
import { formatBearing, formatDirectionName } from '../../utils/formatting.js';

/** `form` comes from useSpotForm. `onDelete` is given only for an existing spot. */
export const SpotFormPanel = ({ form, onDelete }) => {
    const styles = useStyles(createStyles);
    const { input, errors, saveAction, updateInput } = form;
    const errorMessage = errors.pin ?? saveAction.errorMessage;
    const hint = input.pin
        ? `Wind from the ${formatDirectionName(reverseBearing(input.facingDeg))} is offshore here.`
        : 'Your spots are private to you.';

    return (
        <Column gap="s" style={[styles.panel, { paddingBottom: useBottomMargin() }]}>
            <ScrollView
                keyboardShouldPersistTaps="handled"
                bounces={false}
                contentContainerStyle={styles.fields}
            >
                <View>
                    <AppText variant="overline" color="textMuted">
                        {input.pin ? 'Drag the arrow out to sea' : 'Search, or tap the map'}
                    </AppText>
                    <Row justify="space-between">
                        <AppText role="heading" variant="title">
                            {onDelete ? 'Edit spot' : 'Add spot'}
                        </AppText>
                        {input.pin && (
                            <View style={styles.facingBadge}>
                                <AppText variant="detailStrong" color="accent" isTabular>
                                    Faces {formatBearing(input.facingDeg)}
                                </AppText>
                            </View>
                        )}
                    </Row>
                </View>
                <TextField
                    label="Name"
                    placeholder="What you call it"
                    autoCapitalize="words"
                    autoCorrect={false}
                    enterKeyHint="done"
                    value={input.name}
                    error={errors.name}
                    onChangeText={(name) => updateInput({ name })}
                />
                <TextField
                    label="Notes"
                    placeholder="Parking, paddle-out, hazards"
                    multiline
                    value={input.notes}
                    error={errors.notes}
                    onChangeText={(notes) => updateInput({ notes })}
                />
            </ScrollView>
            {errorMessage ? (
                <InlineMessage tone="error" message={errorMessage} />
            ) : (
                <AppText variant="detail" color="textMuted">
                    {hint}
                </AppText>
            )}
            <Row gap="s">
                {onDelete && <Button label="Delete" variant="destructive" onPress={onDelete} />}
                <Column fill>
                    <Button
                        label="Save spot"
                        isBusy={saveAction.isBusy}
                        onPress={form.submitForm}
                    />
                </Column>
            </Row>
        </Column>
    );
};

const createStyles = ({ colors, shadows }) =>
    StyleSheet.create({
        panel: {
            flexShrink: 1,
            paddingHorizontal: SPACING.l,
            paddingTop: SPACING.l,
            borderTopLeftRadius: RADII.sheet,
            borderTopRightRadius: RADII.sheet,
            backgroundColor: colors.surface,
            boxShadow: shadows.floating,
        },
        fields: { gap: SPACING.s },
        facingBadge: {
            paddingHorizontal: SPACING.m,
            paddingVertical: SPACING.xs,
            borderRadius: RADII.pill,
            backgroundColor: applyOpacity(colors.accent, 0.12),
        },
    });
