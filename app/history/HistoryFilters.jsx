import { useState } from 'react';
import { Chip, ChipRow } from '../../components/Chip.jsx';
import { OptionSheet } from '../../components/OptionSheet.jsx';

const RATING_OPTIONS = [
    { value: null, label: 'Any rating' },
    ...[5, 6, 7, 8, 9].map((rating) => ({ value: rating, label: `Rated ${rating}+` })),
    { value: 10, label: 'Rated 10' },
];

const FilterChip = ({ title, options, value, onChange }) => {
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const { label } = options.find((option) => option.value === value);
    return (
        <>
            <Chip
                label={label}
                icon="chevron-down"
                isSelected={value !== null}
                onPress={() => setIsSheetOpen(true)}
            />
            {isSheetOpen && (
                <OptionSheet
                    title={title}
                    options={options}
                    selectedValue={value}
                    onSelect={onChange}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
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
