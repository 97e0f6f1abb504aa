import { Chip, ChipRow } from '../../components/Chip.jsx';
import { useOptionSheet } from '../../components/useOptionSheet.jsx';

const RATING_OPTIONS = [
    { value: null, label: 'Any rating' },
    ...[5, 6, 7, 8, 9].map((rating) => ({ value: rating, label: `Rated ${rating}+` })),
    { value: 10, label: 'Rated 10' },
];

const FilterChip = ({ title, options, value, onChange }) => {
    const { selectedOption, openSheet, optionSheet } = useOptionSheet({
        title,
        options,
        selectedValue: value,
        onSelect: onChange,
    });
    return (
        <>
            <Chip
                label={selectedOption.label}
                icon="chevron-down"
                isSelected={value !== null}
                onPress={openSheet}
            />
            {optionSheet}
        </>
    );
};

/** A null `spotId` or `minRating` means no filter. */
export const HistoryFilters = ({ spots, spotId, minRating, onChangeSpot, onChangeMinRating }) => {
    const spotOptions = [
        { value: null, label: 'All spots' },
        ...spots.map((spot) => ({ value: spot.id, label: spot.name })),
    ];
    return (
        <ChipRow>
            <FilterChip title="Spot" options={spotOptions} value={spotId} onChange={onChangeSpot} />
            <FilterChip
                title="Minimum rating"
                options={RATING_OPTIONS}
                value={minRating}
                onChange={onChangeMinRating}
            />
        </ChipRow>
    );
};
