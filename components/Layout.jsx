import { View } from 'react-native';
import { SPACING } from '../constants/theme.js';

const FILL_STYLE = { flex: 1, minWidth: 0 };

/** Stacks children vertically. `gap` is a key of SPACING; `fill` takes the parent's free space. */
export const Column = ({ gap, align, fill, style, ...viewProps }) => (
    <View
        style={[{ gap: SPACING[gap], alignItems: align }, fill && FILL_STYLE, style]}
        {...viewProps}
    />
);

export const Row = ({ align = 'center', justify, wrap, style, ...columnProps }) => (
    <Column
        align={align}
        style={[
            { flexDirection: 'row', justifyContent: justify, flexWrap: wrap ? 'wrap' : 'nowrap' },
            style,
        ]}
        {...columnProps}
    />
);
