import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme.js';
import { joinLabelParts } from '../utils/formatting.js';
import { Card } from './Card.jsx';
import { Icon } from './Icon.jsx';
import { RowLabel } from './RowLabel.jsx';

/** A pressable row with a title, a detail line and a chevron. `Container` is Card or Tile. */
export const ListRow = ({
    title,
    detail,
    label,
    leading,
    trailing,
    onPress,
    style,
    Container = Card,
}) => (
    <Container
        label={label ?? joinLabelParts([title, detail])}
        onPress={onPress}
        style={[styles.row, style]}
    >
        {leading}
        <RowLabel title={title} detail={detail} />
        {trailing}
        {onPress && <Icon name="chevron-forward" size="small" color="textMuted" />}
    </Container>
);

const styles = StyleSheet.create({
    row: {
        minHeight: 52,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.m - SPACING.xxs,
        paddingVertical: SPACING.m - SPACING.xxs,
    },
});
