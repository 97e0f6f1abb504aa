import { useRef, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { AppText } from './AppText.jsx';
import { FieldFrame } from './FieldFrame.jsx';
import { ThemedTextInput } from './ThemedTextInput.jsx';

/** `lengthLimit` shows a counter. Longer text is kept, so that pasted input is never cut. */
export const TextField = ({ label, value, error, lengthLimit, ...inputProps }) => {
    const inputRef = useRef(null);
    const [isFocused, setIsFocused] = useState(false);
    const characterCount = [...value].length;

    return (
        <Pressable accessible={false} tabIndex={-1} onPress={() => inputRef.current.focus()}>
            <FieldFrame label={label} error={error} isFocused={isFocused}>
                <ThemedTextInput
                    ref={inputRef}
                    aria-label={label}
                    value={value}
                    onFocus={() => setIsFocused(true)}
                    onBlur={() => setIsFocused(false)}
                    style={[
                        inputProps.multiline && styles.multilineInput,
                        lengthLimit && styles.longTextInput,
                    ]}
                    {...inputProps}
                />
                {lengthLimit && (
                    <AppText
                        variant="caption"
                        color={characterCount > lengthLimit ? 'error' : 'textMuted'}
                        align="right"
                        isTabular
                    >
                        {characterCount} / {lengthLimit}
                    </AppText>
                )}
            </FieldFrame>
        </Pressable>
    );
};

const styles = StyleSheet.create({
    multilineInput: { maxHeight: 120, textAlignVertical: 'top' },
    longTextInput: { minHeight: 44 },
});
