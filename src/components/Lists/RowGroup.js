import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { SCREEN_MARGIN } from '../../constants/layout';
import SurfaceCard from '../Display/SurfaceCard';

const styles = StyleSheet.create({
  divider: { height: 1, marginLeft: SCREEN_MARGIN },
  // Starts under the title of a ListRow with an icon.
  insetDivider: { marginLeft: SCREEN_MARGIN + 36 },
});

/** A card of rows with dividers between them. */
function RowGroup({ children }) {
  const rows = Children.toArray(children);
  const hasIcons = rows.some((row) => row.props.icon);
  return (
    <SurfaceCard isPadded={false}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && (
            <Divider
              style={[styles.divider, hasIcons && styles.insetDivider]}
            />
          )}
          {row}
        </Fragment>
      ))}
    </SurfaceCard>
  );
}

export default RowGroup;
