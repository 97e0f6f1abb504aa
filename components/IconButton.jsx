import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII } from '../constants/theme.js';
import { useStyles } from '../context/ThemeContext.jsx';
import { Icon } from './Icon.jsx';
import { PressableScale } from './PressableScale.jsx';
import { Spinner } from './Spinner.jsx';

const TOUCH_MARGIN = 3;

export const IconButton = ({ icon, label, isBusy = false, onPress }) => {
    const styles = useStyles(createStyles);
    return (
        <PressableScale label={label} onPress={() => onPress()} style={styles.touchTarget}>
            <View style={styles.circle}>{isBusy ? <Spinner /> : <Icon name={icon} />}</View>
        </PressableScale>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        touchTarget: {
            width: MIN_TOUCH_SIZE,
            height: MIN_TOUCH_SIZE,
            padding: TOUCH_MARGIN,
            marginHorizontal: -TOUCH_MARGIN,
        },
        circle: {
            flex: 1,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: RADII.pill,
            backgroundColor: colors.surfaceVariant,
        },
    });
