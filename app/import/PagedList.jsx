import { useState } from 'react';
import { Button } from '../../components/Button.jsx';
import { Column } from '../../components/Layout.jsx';

const PAGE_SIZE = 25;

/** Renders `items` a page at a time, because a file can produce thousands of them. */
export const PagedList = ({ items, renderItem, gap }) => {
    const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
    return (
        <Column gap={gap}>
            {items.slice(0, visibleCount).map(renderItem)}
            {items.length > visibleCount && (
                <Button
                    label="Show more"
                    variant="secondary"
                    onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
                />
            )}
        </Column>
    );
};
