import { translate } from '../../utils/translation';
import GlyphIcon from '../Display/GlyphIcon';
import RowGroup from '../Lists/RowGroup';
import ChoiceRow from './ChoiceRow';

const FIELDS = [
  'name',
  'last_name',
  'email',
  'grad_year',
  'standing',
  'chapter',
];
const NO_COLUMN = -1;

/** Returns the `columns` option that gives `field` to the column at `columnIndex` and no other. */
function assignColumn(columns, field, columnIndex) {
  return columns
    .map((column, index) => {
      if (index === columnIndex) {
        return field;
      }
      return column.field === field ? 'ignored' : column.field;
    })
    .join(',');
}

function getStatusIcon(columnIndex, isMissing) {
  if (isMissing) {
    return { name: 'alert-circle', color: 'error' };
  }
  return columnIndex === NO_COLUMN
    ? { name: 'minus-circle-outline', color: 'outline' }
    : { name: 'check-circle', color: 'success' };
}

/** Shows which column of the file holds each roster field, and lets the leader change it. */
function ColumnMatching({ preview: { columns, missingFields }, onChange }) {
  const options = [
    ...columns.map(({ header, example }, index) => ({
      value: index,
      label: header || translate('rosterImport.column', { number: index + 1 }),
      description: example,
    })),
    { value: NO_COLUMN, label: translate('rosterImport.noColumn') },
  ];
  return (
    <RowGroup>
      {FIELDS.map((field) => {
        const index = columns.findIndex((column) => column.field === field);
        const icon = getStatusIcon(index, missingFields.includes(field));
        return (
          <ChoiceRow
            key={field}
            leading={<GlyphIcon size={20} {...icon} />}
            title={translate(`rosterImport.fields.${field}`)}
            options={options}
            value={index}
            onChange={(value) => onChange(assignColumn(columns, field, value))}
          />
        );
      })}
    </RowGroup>
  );
}

export default ColumnMatching;
