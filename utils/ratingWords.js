const RATING_WORDS = [
    'Awful',
    'Poor',
    'Weak',
    'Meh',
    'Average',
    'Decent',
    'Fun',
    'Great',
    'Firing',
    'Epic',
];

export function getRatingWord(rating) {
    return RATING_WORDS[rating - 1];
}
