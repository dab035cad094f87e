import StatusTag from '../Display/StatusTag';

const TONE_NAMES = ['tonal', 'tertiary', 'warning', 'success', 'neutral'];

export function getCategoryTone(category) {
  return TONE_NAMES[category.position % TONE_NAMES.length];
}

function CategoryTag({ category, style }) {
  return (
    <StatusTag
      label={category.name}
      tone={getCategoryTone(category)}
      style={style}
    />
  );
}

export default CategoryTag;
