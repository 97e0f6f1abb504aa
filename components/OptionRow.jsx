import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../constants/theme.js';
import { useStyles } from '../context/ThemeContext.jsx';
import { Icon } from './Icon.jsx';
import { PressableScale } from './PressableScale.jsx';
import { RowLabel } from './RowLabel.jsx';

/** `role` is 'radio' or 'checkbox'. */
export const OptionRow = ({ label, detail, role, isSelected, onPress }) => {
    const styles = useStyles(createStyles);
    return (
        <PressableScale
            label={label}
            role={role}
            aria-checked={isSelected}
            onPress={onPress}
            style={styles.row}
        >
            <RowLabel title={label} detail={detail} />
            <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size="large"
                color={isSelected ? 'accent' : 'textMuted'}
            />
        </PressableScale>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        row: {
            flexDirection: 'row',
            alignItems: 'center',
            gap: SPACING.m,
            padding: SPACING.m,
            borderRadius: RADII.tile,
            backgroundColor: colors.surfaceVariant,
        },
    });
