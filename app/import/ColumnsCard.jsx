import { Card } from '../../components/Card.jsx';
import { Column } from '../../components/Layout.jsx';
import { SESSION_CSV_FIELDS } from '../../utils/sessionCsv/index.js';
import { MappingRow } from './MappingRow.jsx';

export const ColumnsCard = ({ headers, columns, onChange }) => {
    const options = [
        ...headers.map((header, index) => ({
            value: index,
            label: header || `Column ${index + 1}`,
        })),
        { value: null, label: 'None' },
    ];
    return (
        <Card title="Columns">
            <Column gap="xs">
                {SESSION_CSV_FIELDS.map(({ key, label }) => (
                    <MappingRow
                        key={key}
                        title={label}
                        options={options}
                        value={columns[key]}
                        onChange={(columnIndex) => onChange({ ...columns, [key]: columnIndex })}
                    />
                ))}
            </Column>
        </Card>
    );
};
