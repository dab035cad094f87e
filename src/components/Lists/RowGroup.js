import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { SCREEN_MARGIN } from '../../constants/layout';
import SurfaceCard from '../Display/SurfaceCard';

const styles = StyleSheet.create({
  divider: { height: 1, marginLeft: SCREEN_MARGIN },
});

/** A card of rows with dividers between them. */
function RowGroup({ children, style }) {
  return (
    <SurfaceCard isPadded={false} style={style}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </SurfaceCard>
  );
}

export default RowGroup;
