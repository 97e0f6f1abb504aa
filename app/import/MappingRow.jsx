import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.jsx';
import { Tile } from '../../components/Card.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { useOptionSheet } from '../../components/useOptionSheet.jsx';
import { MIN_TOUCH_SIZE } from '../../constants/theme.js';

/** A row that shows the chosen one of `options` and opens a sheet to change it. */
export const MappingRow = ({ title, detail, options, value, onChange }) => {
    const { selectedOption, openSheet, optionSheet } = useOptionSheet({
        title,
        options,
        selectedValue: value,
        onSelect: onChange,
    });
    const valueText = selectedOption?.label ?? 'Choose';
    return (
        <>
            <ListRow
                Container={Tile}
                label={`${title}: ${valueText}`}
                title={title}
                detail={detail}
                trailing={
                    <AppText
                        variant="detailStrong"
                        color={selectedOption ? 'accent' : 'warning'}
                        align="right"
                        numberOfLines={2}
                        style={styles.value}
                    >
                        {valueText}
                    </AppText>
                }
                onPress={openSheet}
                style={styles.row}
            />
            {optionSheet}
        </>
    );
};

const styles = StyleSheet.create({
    row: { minHeight: MIN_TOUCH_SIZE },
    value: { maxWidth: '48%' },
});
